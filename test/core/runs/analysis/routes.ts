import { projectRoute } from '@/core/runs/analysis/routeGeometry';
import { getDistanceAtTimeM } from '@/core/runs/analysis/timeline';
import { translatePosition } from '@/dev/simulation/offset';
import { createRun } from '@/test/support/runs';

export const MAP_SIZE = { width: 300, height: 200 };

export function projectRun(run) {
  return projectRoute(run.route, MAP_SIZE).points;
}

export function createEastwardRun(segments) {
  const run = createRun({ segments });
  const route = run.route.map(({ t }) => ({
    ...translatePosition(run.route[0], { eastM: getDistanceAtTimeM(run.samples, t), northM: 0 }),
    t,
  }));
  return { ...run, route };
}
