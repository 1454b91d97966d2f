import 'maplibre-gl/dist/maplibre-gl.css';

import { addProtocol, setWorkerUrl } from 'maplibre-gl';
import { Protocol } from 'pmtiles';

import { fetchBlob } from '../fetchBlob';

// Written by server/mapWorker.js.
const WORKER_URL = '/vendor/maplibre-gl-worker.mjs';

/** Keeps the worker's code in memory, so that a map can start after the browser goes offline. */
export async function initializeMapLibrary(): Promise<void> {
  setWorkerUrl(URL.createObjectURL(await fetchBlob(WORKER_URL)));
  addProtocol('pmtiles', new Protocol().tile);
}
