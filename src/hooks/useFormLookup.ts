import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { ServiceContext } from '@/services/serviceContext';
import type { SampleFormStore } from '@/stores/sampleFormStore';
import type { SampleForm, SampleTextField } from '@/types/sampleForm.types';
import { logError } from '@/utils/errors';

type FormLookup<Result> = (context: ServiceContext, form: SampleForm) => Promise<Result>;

/**
 * Runs `lookUp`, a module-level function, whenever the values that `listInputs` picks change. The result is
 * advice for the user, so a failure is logged and the form carries on without it.
 */
export function useFormLookup<Result>(
  store: SampleFormStore,
  lookUp: FormLookup<Result>,
  listInputs: (form: SampleForm) => string[] = () => [],
): Result | undefined {
  const services = useServices();
  const inputKey = useStore(store, ({ form }) => listInputs(form).join('\n'));
  const [result, setResult] = useState<Result>();

  useEffect(() => {
    let isCurrent = true;
    lookUp(services, store.getState().form).then(
      (newResult) => isCurrent && setResult(newResult),
      (error: unknown) => logError(lookUp.name, error),
    );
    return () => {
      isCurrent = false;
    };
  }, [inputKey, lookUp, services, store]);

  return result;
}

/** Publishes the result of `findError` as the error of `field`. Save checks the same rule again. */
export function useLookupError(
  store: SampleFormStore,
  field: SampleTextField,
  findError: FormLookup<string | undefined>,
): void {
  const error = useFormLookup(store, findError, (form) => [form.texts[field], form.qcRole]);
  useEffect(() => {
    store.setState(({ lookupErrors }) => ({ lookupErrors: { ...lookupErrors, [field]: error } }));
  }, [error, field, store]);
}
