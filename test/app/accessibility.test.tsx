import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createProgram, PLAN_START_DATE } from '@/test/support/plans';
import { pressButton, renderAppOn, runAndSettle } from '@/test/support/renderApp';
import { createRun } from '@/test/support/runs';
import { motion } from '@/theme/motion';

const CONTROL_ROLES = /^(button|radio|switch|tab)$/;

/** The buttons that lead from Today to each screen. */
const SCREEN_PATHS = {
  Today: [],
  Plan: ['Plan'],
  'Workout Detail': [/^Monday, January 4/],
  'Move sheet': [/^Monday, January 4/, 'Move'],
  'Quick Start': ['See all'],
  'Goal Setup': ['Plan', 'More actions', /^Change goal/],
  Runs: ['Runs'],
  'Run Detail': ['Runs', /effort 4 of 10$/],
  Settings: ['Settings'],
  '5K time': ['Settings', /^5K time/],
};

const program = createProgram();
const run = createRun({ start: '2027-01-03T07:00:00.000-05:00', segments: [{ distanceM: 1200 }] });

async function openScreen(buttonNames) {
  const services = await renderAppOn(PLAN_START_DATE, { program, runs: [run] });
  for (const name of buttonNames) await pressButton(name);
  return services;
}

/** Returns the native views that handle a press, whatever their role. */
function listControls() {
  return screen.root.findAll(
    (element) =>
      typeof element.type === 'string' &&
      'onClick' in element.props &&
      !isHiddenFromAccessibility(element),
  );
}

function getAccessibleAncestor({ parent }) {
  if (parent === null) return null;
  return typeof parent.type === 'string' && parent.props.accessible
    ? parent
    : getAccessibleAncestor(parent);
}

describe.each(Object.entries(SCREEN_PATHS))('%s', (_screenName, buttonNames) => {
  beforeEach(() => openScreen(buttonNames));

  it('gives every control a role and a name', () => {
    const namedControls = screen.getAllByRole(CONTROL_ROLES, { name: /\w/ });
    expect(namedControls.length).toBe(listControls().length);
  });

  it('has no control inside an element that VoiceOver reads as a whole', () => {
    expect(listControls().filter(getAccessibleAncestor).length).toBe(0);
  });
});

it('moves the focus to the title of a sheet', async () => {
  const { screenReader } = await openScreen(['Plan', 'More actions']);
  await runAndSettle(() => jest.advanceTimersByTime(motion.transitionMs));
  expect(screenReader.focusedElements.map(({ props }) => props.children)).toEqual(['Your plan']);
});

it('announces an invalid 5K time', async () => {
  await openScreen(SCREEN_PATHS['5K time']);
  await runAndSettle(() => fireEvent.changeText(screen.getByLabelText('5K time'), '12:00'));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining('between 15:00 and 60:00'),
  );
});
