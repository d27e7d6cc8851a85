// Version 1 of the app wrote the files in version1/, and runners have files like them. Never edit
// them: when a test here fails, the change needs a migration.

import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createFakeCloud, createFakePlanSync } from '@/dev/fakes/createFakePlanSync';
import { createDatabase } from '@/services/database/createDatabase';
import { selectPendingPaceUpdate } from '@/store/paceUpdate/paceUpdateSlice';
import { selectRunStatistics } from '@/store/runs/runsSlice';
import { loadRunRecord } from '@/store/runs/runThunks';
import { migrateDatabase } from '@/store/storage/migrations';
import { selectTraining } from '@/store/training/trainingSlice';
import { createTestServices } from '@/test/support/createTestServices';
import { launchStore } from '@/test/support/launchStore';
import { openMemoryConnection } from '@/test/support/openMemoryConnection';
import { parseValidPlanFile } from '@/test/support/planFiles';

const RUN_ID = '58bca8ad-8b74-4571-a741-bf0b89012066';

function readFixture(fileName) {
  return readFileSync(join(__dirname, 'version1', fileName), 'utf8');
}

async function openStoredDatabase() {
  const connection = await openMemoryConnection();
  await connection.executeScript(readFixture('database.sql'));
  return connection;
}

async function readStoredJson(sql) {
  const connection = await openStoredDatabase();
  const [{ json }] = await connection.queryRows<{ json: string }>(sql);
  return JSON.parse(json);
}

function readStoredTraining() {
  return readStoredJson(`SELECT json FROM documents WHERE key = 'training'`);
}

describe('a version 1 database', () => {
  let connection;
  let store;

  beforeEach(async () => {
    connection = await openStoredDatabase();
    const database = createDatabase(async () => connection);
    ({ store } = await launchStore({ ...createTestServices(), database }));
  });

  it('has no document that is taken as damaged', async () => {
    const rows = await connection.queryRows(`SELECT key FROM documents WHERE key LIKE 'damaged:%'`);
    expect(rows).toEqual([]);
  });

  it('keeps its plan, 5K time and settings', async () => {
    expect(selectTraining(store.getState())).toMatchObject(await readStoredTraining());
  });

  it('keeps its unanswered Pace Update', () => {
    const expected = { runId: RUN_ID, durationS: 1440, source: 'trial' };
    expect(selectPendingPaceUpdate(store.getState())).toMatchObject(expected);
  });

  it('keeps its run', async () => {
    expect(await store.dispatch(loadRunRecord(RUN_ID))).toMatchObject({
      sessionId: 'aaab2707-8989-49b3-b990-26abc912e861',
      kind: 'trial',
      start: '2027-01-11T07:00:00.000-05:00',
      durationS: 1800,
      distanceM: 6000,
      avgPaceS: 300,
      avgHr: 166,
      effort: 8,
      healthId: `health-${RUN_ID}`,
      ...(await readStoredJson('SELECT json FROM run_details')),
    });
  });

  it('keeps its statistics', () => {
    expect(selectRunStatistics(store.getState())).toMatchObject({
      allTimeTotal: { runCount: 1, distanceM: 6000 },
      bestFiveKSeconds: 1440,
      streakWeekCount: 1,
    });
  });

  it('is migrated to the tables and indexes of a new database', async () => {
    const schemaSql = `SELECT replace(sql, ' ', '') AS sql FROM sqlite_schema ORDER BY name`;
    const newConnection = await openMemoryConnection();
    await migrateDatabase(newConnection);
    expect(await connection.queryRows(schemaSql)).toEqual(await newConnection.queryRows(schemaSql));
  });
});

it('gives a new device all of a version 1 iCloud document', async () => {
  const planSync = createFakePlanSync(createFakeCloud(readFixture('cloudDocument.json')));
  const { store } = await launchStore({ ...createTestServices(), planSync });
  expect(selectTraining(store.getState())).toMatchObject(await readStoredTraining());
});

it('reads the goal and every workout of a plan-v1 file', async () => {
  const { program } = await readStoredTraining();
  expect(parseValidPlanFile(readFixture('plan.pacenote'))).toMatchObject({
    goal: { type: '5k', raceDate: '2027-02-14', daysPerWeek: 3, longRunDay: 0 },
    sessions: program.plan.sessions.map(({ date, kind, purpose, steps }) => ({
      date,
      kind,
      purpose,
      steps: steps.map(({ type, measure, amount }) => ({ type, measure, amount })),
    })),
  });
});
