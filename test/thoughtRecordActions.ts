import { createThoughtRecordScenario, DRAFT_FIELDS } from '../dev/scenarios/thoughtRecordScenarios';
import { renderApp } from './renderApp';
import { fillField, pressControl } from './userActions';

export async function openRecordList() {
  await pressControl('Tools', 'tab');
  await pressControl('Guilt thought records');
}

/** Stops on the situation step. */
export async function startRecord(guiltTypeName = 'Resentment') {
  await openRecordList();
  await pressControl('New record');
  await pressControl(guiltTypeName, 'radio');
  await pressControl('Next');
}

export function continueDraft() {
  return pressControl('Continue your thought record');
}

export async function skipSteps(stepCount: number) {
  for (let index = 0; index < stepCount; index += 1) await pressControl('Next');
}

/** Answers from the situation step on, with a belief of 50, and stops on the last step. */
export async function answerSteps({
  situation = 'He called again.',
  balancedThought = 'I am tired.',
} = {}) {
  await fillField('What happened', situation);
  await pressControl('Next');
  await fillField('The thought', 'I am selfish.');
  await pressControl('More: How much did you believe it?');
  await skipSteps(3);
  await fillField('A fairer thought', balancedThought);
  await pressControl('Next');
}

/** Opens a draft, which is on the evidence step unless `fields` changes its last answer. */
export async function renderDraft(fields = {}, profileFields = {}) {
  const scenario = createThoughtRecordScenario([{ ...DRAFT_FIELDS, ...fields }], profileFields);
  const app = await renderApp({ scenario });
  await continueDraft();
  return app;
}
