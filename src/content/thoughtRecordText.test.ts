import { describeBeliefChange } from './thoughtRecordText';

test.each([
  [80, null, 'You looked at a hard thought.'],
  [80, 85, 'The thought feels stronger right now.'],
  [80, 80, 'You gave it a fair hearing.'],
  [80, 61, 'The thought eased a little.'],
  [80, 60, 'The thought lost some of its grip.'],
  [80, 0, "You don't believe that thought now."],
  [0, 0, "You don't believe that thought now."],
])('describes a belief of %s, then %s, as "%s"', (beliefBefore, beliefAfter, expectedHeadline) => {
  expect(describeBeliefChange({ beliefBefore, beliefAfter }).headline).toBe(expectedHeadline);
});
