import { pressControl } from './userActions';

export async function openAssessmentEntry() {
  await pressControl('Tools', 'tab');
  await pressControl('Compassion fatigue');
}

export async function openAssessmentHistory() {
  await pressControl('Tools', 'tab');
  await pressControl('Past results');
}
