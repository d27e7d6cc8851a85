import fc from 'fast-check';
import set from 'lodash/set';
import { listWorkoutCues } from '@/core/cues/previewCues';
import { listPlanWeeks } from '@/core/plan/planWeeks';
import { programSchema } from '@/core/plan/schema';
import { parsePlanFile } from '@/core/planFile/parsePlanFile';
import { packTrainingData, parseSyncDocument } from '@/core/sync/syncDocument';
import { adoptSharedPlan, createPlanFileJson } from '@/test/support/planFiles';
import { createTrainingData } from '@/test/support/trainingData';

const VALID_TEXT = JSON.stringify(createPlanFileJson());

function listPaths(value): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) => [
    [key],
    ...listPaths(value[key]).map((path) => [key, ...path]),
  ]);
}

function createFieldMutation(keyPattern, valueArbitrary) {
  const paths = listPaths(createPlanFileJson()).filter((path) => keyPattern.test(path.at(-1)));
  return fc.tuple(fc.constantFrom(...paths), valueArbitrary);
}

const dateArbitrary = fc
  .date({ min: new Date('2025-01-01'), max: new Date('2029-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

const fieldMutationArbitrary = fc.oneof(
  createFieldMutation(/./, fc.option(fc.jsonValue({ maxDepth: 1 }), { nil: undefined })),
  createFieldMutation(/date/i, dateArbitrary),
  createFieldMutation(/amount|order/, fc.oneof(fc.double(), fc.integer({ min: -1, max: 2e6 }))),
  createFieldMutation(/kind/, fc.constantFrom('long', 'intervals', 'fartlek', 'trial', 'race')),
  createFieldMutation(/type|measure/, fc.constantFrom('habit', 'marathon', 'recover', 'time')),
);

const mutatedFieldsArbitrary = fc
  .array(fieldMutationArbitrary, { minLength: 1, maxLength: 3 })
  .map((mutations) => {
    const json = createPlanFileJson();
    for (const [path, value] of mutations) set(json, path, value);
    return JSON.stringify(json);
  });

const mutatedCharactersArbitrary = fc
  .tuple(fc.nat(VALID_TEXT.length), fc.nat(3), fc.string({ unit: 'binary', maxLength: 3 }))
  .map(
    ([index, deleteCount, insertion]) =>
      VALID_TEXT.slice(0, index) + insertion + VALID_TEXT.slice(index + deleteCount),
  );

const mutatedTextArbitrary = fc.oneof(mutatedFieldsArbitrary, mutatedCharactersArbitrary);

const acceptedProgramArbitrary = mutatedTextArbitrary
  .map(parsePlanFile)
  .filter((result) => 'data' in result)
  .map(({ data }) => adoptSharedPlan(data));

function assertForAcceptedPrograms(assertion) {
  fc.assert(fc.property(acceptedProgramArbitrary, assertion), { numRuns: 300 });
}

it('returns a result for any mutation', () => {
  fc.assert(
    fc.property(mutatedTextArbitrary, (text) => {
      expect(parsePlanFile(text)).toHaveProperty('success');
    }),
    { numRuns: 2000 },
  );
});

it('can store whatever it accepts', () => {
  assertForAcceptedPrograms((program) => {
    expect(programSchema.safeParse(program).error).toBeUndefined();
  });
});

it('can send whatever it accepts to the watch', () => {
  assertForAcceptedPrograms((program) => {
    const text = JSON.stringify(packTrainingData(createTrainingData(program)));
    expect(parseSyncDocument(text).success).toBe(true);
  });
});

it('shows each accepted session in a week with a finite distance', () => {
  assertForAcceptedPrograms((program) => {
    const weeks = listPlanWeeks(program, 1500).filter((week) => Number.isFinite(week.distanceM));
    expect(weeks.flatMap((week) => week.sessions)).toEqual(program.plan.sessions);
  });
});

it('speaks a finite decimal amount for each accepted step', () => {
  assertForAcceptedPrograms(({ plan }) => {
    const cues = plan.sessions.flatMap((session) => listWorkoutCues(session, 'km'));
    expect(cues.map(({ text }) => text).join()).not.toMatch(
      /NaN|Infinity|undefined|missing|\de[+-]/,
    );
  });
});
