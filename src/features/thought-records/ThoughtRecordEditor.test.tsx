import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { getGuiltExample } from '@/content/guiltExamples';
import { AUTOSAVE_DELAY_MS } from '@/state/thoughtRecords/createThoughtRecordForm';
import { renderApp } from '../../../test/renderApp';
import {
  answerSteps,
  openRecordList,
  renderDraft,
  startRecord,
} from '../../../test/thoughtRecordActions';
import { advanceTime, fillField, pressControl } from '../../../test/userActions';

const BELIEF_LABEL = 'How much did you believe it?';
const CRISIS_HEADING = "You don't have to get through this alone.";
const EMOTION_STEP_FIELDS = { evidenceFor: '', evidenceAgainst: '' };

function renderThoughtStep(fields = {}) {
  return renderDraft({ ...EMOTION_STEP_FIELDS, emotions: [], beliefBefore: null, ...fields });
}

describe('steps', () => {
  test('completes a new record and shows its page', async () => {
    const { selectRows } = await renderApp({ scenario: 'first-day' });
    await startRecord('Rest');
    await answerSteps();

    await pressControl('Complete');

    expect(screen.getByText('“I am tired.”')).toBeOnTheScreen();
    expect(selectRows('SELECT guiltType, status, beliefBefore FROM thoughtRecords')).toEqual([
      { guiltType: 'rest', status: 'complete', beliefBefore: 50 },
    ]);
  });

  test('shows the thought on steps 4 to 7', async () => {
    await renderDraft(EMOTION_STEP_FIELDS);

    for (const stepNumber of [4, 5, 6, 7]) {
      expect(
        screen.getByRole('progressbar', { name: `Step ${stepNumber} of 7` }),
      ).toBeOnTheScreen();
      expect(screen.getByText("“A good daughter wouldn't feel this way.”")).toBeOnTheScreen();
      if (stepNumber < 7) await pressControl('Next');
    }
  });

  test('advances one step on a double tap', async () => {
    const { user } = await renderDraft();

    await user.press(screen.getByRole('button', { name: 'Next' }));
    await user.press(screen.getByRole('button', { name: 'Next' }));

    expect(screen.getByRole('progressbar', { name: 'Step 6 of 7' })).toBeOnTheScreen();
  });

  test('stays on a step whose unanswered input is behind the keyboard', async () => {
    await renderThoughtStep();
    jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);

    await pressControl('Next');

    expect(screen.getByRole('progressbar', { name: 'Step 3 of 7' })).toBeOnTheScreen();
  });

  test("shows the example for the profile's recipient type", async () => {
    const profileFields = { recipientType: 'child', hasCaringEnded: false } as const;
    await renderDraft({}, profileFields);

    await pressControl('See an example');

    expect(
      screen.getByText(getGuiltExample('resentment', profileFields).evidenceAgainst),
    ).toBeOnTheScreen();
  });

  test('shows the notes for grief and relief after caring has ended', async () => {
    await renderApp({ scenario: 'thought-records-after-caring' });
    await openRecordList();

    await pressControl('New record');

    expect(screen.getByText('Relief and grief often come together.')).toBeOnTheScreen();
  });

  test('links the evidence step of a Patient record to Crisis', async () => {
    await renderDraft({ guiltType: 'patient' });

    await pressControl(/^Physical harm/);

    expect(screen.getByText(CRISIS_HEADING)).toBeOnTheScreen();
  });

  test('links an End-Wish record to Crisis', async () => {
    await renderDraft({ guiltType: 'end_wish' });

    await pressControl(/Find support/);

    expect(screen.getByText(CRISIS_HEADING)).toBeOnTheScreen();
  });
});

describe('validation', () => {
  test.each([
    ['an unset belief', { beliefBefore: null }, /how much you believed/],
    ['a whitespace-only thought', { automaticThought: ' \n ' }, /add the thought/],
  ])('leads to the thought step after Complete with %s', async (_case, fields, message) => {
    await renderDraft({ balancedThought: 'Fair.', beliefAfter: 10, ...fields });

    await pressControl('Complete');

    expect(screen.getByRole('progressbar', { name: 'Step 3 of 7' })).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  test('offers Complete on the reported step once its field is filled', async () => {
    const { selectRows } = await renderDraft({
      situation: '',
      balancedThought: 'Fair.',
      beliefAfter: 10,
    });
    await pressControl('Complete');

    await fillField('What happened', 'He called.');
    await pressControl('Complete');

    expect(selectRows('SELECT status FROM thoughtRecords')).toEqual([{ status: 'complete' }]);
  });
});

describe('ratings', () => {
  function adjustSlider(actionName) {
    return fireEvent(
      screen.getByRole('adjustable', { name: BELIEF_LABEL }),
      'accessibilityAction',
      {
        nativeEvent: { actionName },
      },
    );
  }

  test('announces an unset rating as not set', async () => {
    await renderThoughtStep();

    expect(screen.getByRole('adjustable', { name: BELIEF_LABEL })).toHaveAccessibilityValue({
      text: 'Not set',
    });
  });

  test.each([
    [null, 'decrement', '50%'],
    [85, 'increment', '90%'],
    [3, 'decrement', '0%'],
    [100, 'increment', '100%'],
  ])('changes %s by a screen reader %s to %s', async (beliefBefore, actionName, text) => {
    await renderThoughtStep({ beliefBefore });

    await adjustSlider(actionName);

    expect(screen.getByRole('adjustable', { name: BELIEF_LABEL })).toHaveAccessibilityValue({
      text,
    });
  });

  test('stores a drag to 0 as 0', async () => {
    const { selectRows } = await renderThoughtStep();
    const [nativeSlider] = screen.container.queryAll(({ type }) => type === 'RNCSlider');

    await fireEvent(nativeSlider, 'change', { nativeEvent: { value: 0 } });
    await advanceTime(AUTOSAVE_DELAY_MS);

    expect(selectRows('SELECT beliefBefore FROM thoughtRecords')).toEqual([{ beliefBefore: 0 }]);
  });
});

describe('emotions', () => {
  test('adds a typed emotion as a selected chip', async () => {
    await renderDraft(EMOTION_STEP_FIELDS);

    await fillField('Another feeling', 'Hollow');
    await pressControl('Add this feeling');

    expect(screen.getByRole('checkbox', { name: 'Hollow' })).toBeChecked();
  });

  test('disables the other chips at five emotions', async () => {
    await renderDraft(EMOTION_STEP_FIELDS);

    for (const name of ['Angry', 'Lonely', 'Trapped', 'Envious'])
      await pressControl(name, 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'Ashamed' })).toBeDisabled();
  });
});
