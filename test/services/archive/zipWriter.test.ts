import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import * as fc from 'fast-check';
import { unzipSync } from 'fflate';

import { ArchiveTooLargeError, writeZipArchive } from '@/services/archive/zipWriter';

import { createTestContext } from '../../support/testContext';

// Metro resolves jszip to this build; Node resolves it to another, which the export tests cover.
jest.mock('jszip', () => jest.requireActual('jszip/dist/jszip.min.js'));

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

function buildEntry(name, bytes = new Uint8Array(10)) {
  return { name, maxSizeBytes: bytes.length, readBytes: async () => bytes };
}

function buildEntries(entryCount, overrides = {}) {
  return Array.from({ length: entryCount }, (_, index) => ({ ...buildEntry(`${index}.bin`), ...overrides }));
}

async function writeArchive(entries, onEntryWritten = () => {}) {
  const { context } = await createTestContext();
  await writeZipArchive(context, 'out.zip', entries, onEntryWritten);
  return context.fileStorage.readFile('out.zip');
}

afterEach(() => jest.restoreAllMocks());

test('writes entries that another reader returns in order and unchanged', async () => {
  const contentList = fc.array(fc.uint8Array({ maxLength: 40_000, size: 'max' }), {
    minLength: 1,
    maxLength: 4,
  });
  await fc.assert(
    fc.asyncProperty(contentList, async (contents) => {
      const entries = contents.map((bytes, index) => buildEntry(`files/${9 - index}.bin`, bytes));

      const files = unzipSync(await writeArchive(entries));

      expect(Object.keys(files)).toEqual(entries.map((entry) => entry.name));
      expect(Buffer.concat(Object.values(files)).equals(Buffer.concat(contents))).toBe(true);
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('writes an empty entry', async () => {
  const files = unzipSync(await writeArchive([buildEntry('empty.bin', new Uint8Array())]));

  expect(files['empty.bin']).toHaveLength(0);
});

test('writes no data descriptor, which Java rejects on a stored entry', async () => {
  const archive = await writeArchive(buildEntries(1));

  const generalPurposeFlags = Buffer.from(archive).readUInt16LE(6);
  expect(generalPurposeFlags & 0x8).toBe(0);
});

test('reads an entry only after the previous one is written', async () => {
  const events = [];
  const readBytes = async () => {
    events.push('read');
    return new Uint8Array(50_000);
  };

  await writeArchive(buildEntries(3, { readBytes }), (entryIndex) => events.push(`written ${entryIndex}`));

  expect(events).toEqual(['read', 'written 0', 'read', 'written 1', 'read', 'written 2']);
});

test('retains at most one earlier entry while it reads the next', async () => {
  const bufferReferences = [];
  const retainedCounts = [];
  const readBytes = async () => {
    // A WeakRef keeps its target alive until the current task ends.
    await new Promise((resolve) => setTimeout(resolve));
    collectGarbage();
    retainedCounts.push(bufferReferences.filter((reference) => reference.deref()).length);
    const bytes = new Uint8Array(50_000);
    bufferReferences.push(new WeakRef(bytes.buffer));
    return bytes;
  };

  await writeArchive(buildEntries(12, { readBytes }));

  expect(Math.max(...retainedCounts)).toBeLessThanOrEqual(1);
});

test('waits for a timer between slow entries', async () => {
  let nowMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs);
  const events = [];
  const readBytes = async () => {
    nowMs += 100;
    events.push('read');
    setTimeout(() => events.push('timer'), 0);
    return new Uint8Array(1);
  };

  await writeArchive(buildEntries(2, { readBytes }));

  expect(events).toEqual(['read', 'timer', 'read', 'timer']);
});

describe('a large entry, when setImmediate is a microtask as on React Native', () => {
  const content = Uint8Array.from({ length: 1_000_000 }, (_, index) => index % 251);

  beforeEach(() => {
    let nowMs = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => nowMs);
    jest.spyOn(global, 'setImmediate').mockImplementation((callback) => {
      nowMs += 1;
      queueMicrotask(callback);
    });
  });

  test('lets a timer fire before it is written', async () => {
    const events = [];
    const readBytes = async () => {
      setTimeout(() => events.push('timer'), 0);
      return content;
    };

    await writeArchive(buildEntries(1, { readBytes }), () => events.push('written'));

    expect(events).toEqual(['timer', 'written']);
  });

  test('is unchanged by the pauses', async () => {
    const files = unzipSync(await writeArchive([buildEntry('a.bin', content), buildEntry('b.bin', content)]));

    expect(Object.values(files).map((bytes) => Buffer.from(bytes).equals(content))).toEqual([true, true]);
  });
});

test('closes the file and rejects when an entry cannot be read', async () => {
  const { context } = await createTestContext();
  const writer = { write: jest.fn(), close: jest.fn() };
  jest.spyOn(context.fileStorage, 'openWriter').mockResolvedValue(writer);
  const entries = buildEntries(2, { readBytes: () => Promise.reject(new Error('EIO')) });

  await expect(writeZipArchive(context, 'out.zip', entries, () => {})).rejects.toThrow('EIO');

  expect(writer.close).toHaveBeenCalledTimes(1);
});

test.each([
  ['more than 65,535 entries', () => buildEntries(65_536)],
  ['more than 4 GiB', () => buildEntries(2, { maxSizeBytes: 2 ** 31 })],
])('refuses %s', async (_description, getEntries) => {
  await expect(writeArchive(getEntries())).rejects.toThrow(ArchiveTooLargeError);
});

test.each([
  ['a duplicate name', 'a.bin'],
  ['an integer name', '7'],
])('rejects %s, which jszip would reorder', async (_description, name) => {
  await expect(writeArchive([buildEntry('a.bin'), buildEntry(name)])).rejects.toThrow('out of order');
});
