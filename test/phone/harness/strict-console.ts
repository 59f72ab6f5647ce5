// A warning or error that a developer would see in LogBox fails the test that caused it.
import { format } from 'node:util';

const complaints: string[] = [];

function recordComplaint(...parts: unknown[]): void {
  complaints.push(format(...parts));
}

console.warn = recordComplaint;
console.error = recordComplaint;

afterEach(() => {
  const seen = new Set(complaints.splice(0));
  if (seen.size > 0) throw new Error(`The console complained:\n\n${[...seen].join('\n\n')}`);
});
