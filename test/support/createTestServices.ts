import { createElement } from 'react';
import { createFakeClock } from '@/dev/fakes/createFakeClock';
import { createFakeFiles } from '@/dev/fakes/createFakeFiles';
import { createFakeNotifier } from '@/dev/fakes/createFakeNotifier';
import { createFakePlanSync } from '@/dev/fakes/createFakePlanSync';
import { createFakeSiri } from '@/dev/fakes/createFakeSiri';
import { createFakeSystem } from '@/dev/fakes/createFakeSystem';
import { createFakeWatchLink } from '@/dev/fakes/createFakeWatchLink';
import { createDatabase } from '@/services/database/createDatabase';
import { createFakeHealthStore } from '@/test/fakes/createFakeHealthStore';
import { createIdGenerator } from './ids';
import { openMemoryConnection } from './openMemoryConnection';

/** Shared by the devices of a test, so that their ids are distinct and reproducible. */
const createId = createIdGenerator(55);

function createFakeSpeech() {
  const spokenTexts: string[] = [];
  return {
    spokenTexts,
    async speakText(text) {
      spokenTexts.push(text);
    },
    async stopSpeaking() {},
  };
}

function createFakeHaptics() {
  const playedTypes: string[] = [];
  return { playedTypes, playHaptic: (type) => playedTypes.push(type) };
}

function createFakeScreenReader() {
  const focusedElements = [];
  return { focusedElements, moveFocus: (element) => focusedElements.push(element) };
}

/** Tests find this element by its label and fire its `change` event. */
function FakeTimePicker({ label, ...props }) {
  return createElement('TimePicker', { 'aria-label': label, ...props });
}

/** Returns a fresh install at 06:00 on Monday, January 11, 2027, with every permission granted. */
export function createTestServices({ now = '2027-01-11T06:00:00-05:00' } = {}) {
  return {
    clock: createFakeClock(now),
    database: createDatabase(openMemoryConnection),
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    healthStore: createFakeHealthStore(),
    notifier: createFakeNotifier(),
    planSync: createFakePlanSync(),
    screenReader: createFakeScreenReader(),
    siri: createFakeSiri(),
    speech: createFakeSpeech(),
    system: { ...createFakeSystem(), createId },
    TimePicker: FakeTimePicker,
    watchLink: createFakeWatchLink(),
  };
}

/** Returns a fresh install at 06:00 on `date`. */
export function createServicesOn(date) {
  return createTestServices({ now: `${date}T06:00:00-05:00` });
}
