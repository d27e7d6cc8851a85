import { createWatchDocument } from '@/core/sync/createWatchDocument';
import { packTrainingData, parseSyncDocument, unpackTrainingData } from '@/core/sync/syncDocument';
import { MESSAGE_VERSION, serializeMessage } from '@/core/watch/messages';
import { createIdGenerator } from '@/test/support/ids';
import { adoptSharedPlan, createLargePlanFile, parseValidPlanFile } from '@/test/support/planFiles';
import { createProgram } from '@/test/support/plans';
import {
  createEditTime,
  createTrainingData,
  editPlan,
  YEAR_PLAN_OPTIONS,
} from '@/test/support/trainingData';

/** iCloud's limit is four times as high. */
const MAX_WATCH_CONTEXT_BYTES = 262_144;

const createId = createIdGenerator();

function countContextBytes(document) {
  const fields = { revision: createId(), sentAt: createEditTime('09:00'), document };
  return Buffer.byteLength(
    serializeMessage({ version: MESSAGE_VERSION, type: 'context', ...fields }),
  );
}

describe.each(YEAR_PLAN_OPTIONS)('a completed year for %s', (_name, options) => {
  const training = editPlan(createTrainingData(createProgram(options)), '09:00', ({ plan }) => ({
    ...plan,
    sessions: plan.sessions.map((session) => ({ ...session, status: 'done', runId: createId() })),
  }));
  const document = packTrainingData(training);

  it('is unchanged by packing and unpacking', () => {
    expect(unpackTrainingData(JSON.parse(JSON.stringify(document)))).toEqual(training);
  });

  it('fits in iCloud and in a watch context', () => {
    expect(countContextBytes(document)).toBeLessThanOrEqual(MAX_WATCH_CONTEXT_BYTES);
  });

  it('is not trimmed for the watch', () => {
    expect(createWatchDocument(training, '2027-06-01')).toEqual(document);
  });
});

describe('the watch document of a plan at the file limits', () => {
  const program = adoptSharedPlan(parseValidPlanFile(createLargePlanFile(140, 200)));
  const document = createWatchDocument(createTrainingData(program), '2027-02-01');

  it('fits in a watch context', () => {
    expect(countContextBytes(document)).toBeLessThanOrEqual(MAX_WATCH_CONTEXT_BYTES);
  });

  it('covers at least two weeks from today', () => {
    const dates = document.program.plan.sessions.map(({ date }) => date);
    expect([dates[0], dates[14]]).toEqual(['2027-02-01', '2027-02-15']);
  });
});

it('refuses a step count that would exhaust memory', () => {
  const text = JSON.stringify(packTrainingData(createTrainingData()));
  const damagedText = text.replace('"stepCount":1', '"stepCount":1000000000');
  expect(parseSyncDocument(damagedText)).toEqual({ success: false, error: 'unreadable' });
});
