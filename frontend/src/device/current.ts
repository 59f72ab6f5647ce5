import type { Device } from './device';

let installed: Device | undefined;

export function installDevice(next: Device): void {
  installed = next;
}

/** Call this when it is needed, never while a module loads: the entry point installs it later. */
export function device(): Device {
  if (!installed) throw new Error('No device is installed. Call installDevice() first.');
  return installed;
}
