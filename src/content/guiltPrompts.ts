import type { GuiltType } from '@/domain/thoughtRecord';

/** The line under each step's question. Prompts question the self-judgment, never the feeling. */
export interface GuiltPrompts {
  situation: string;
  thought: string;
  emotions: string;
  evidenceFor: string;
  evidenceAgainst: string[];
  balancedThought: string;
  /** One small thing to do next. Where the user regrets an action, it is a step of repair. */
  nextAction: string;
}

const PROMPTS: Record<GuiltType, GuiltPrompts> = {
  rest: {
    situation:
      'Think of one time you rested, or wanted to, and the guilt arrived. A sentence is enough.',
    thought:
      'What did taking that time seem to say about you? Use the words in your head, even harsh ones.',
    emotions: 'A break can stir up several feelings at once.',
    evidenceFor:
      'Did anything go wrong because you took the time? Keep to what happened, not what might have.',
    evidenceAgainst: [
      'What had you already done for them that day?',
      'Were they safe while you were away?',
      'What are you like with them after some rest?',
    ],
    balancedThought: 'What would you tell a friend who did all that you do, and then sat down?',
    nextAction: 'Choose your next ten minutes off now, and treat them as an appointment.',
  },
  patient: {
    situation: 'Describe one moment you wish had gone differently, and what came just before it.',
    thought:
      'What did you decide about yourself afterward? Write it as you heard it, even if it was harsh.',
    emotions: 'Think of how you felt in the moment, and right after.',
    evidenceFor:
      'What did you do or say that you regret? Write just the action, without calling yourself names.',
    evidenceAgainst: [
      'How many times were you patient before that moment?',
      'Were you short of sleep, food or help?',
      'What did you do afterward?',
    ],
    balancedThought:
      'Say what you regret, then add what else was true that day. One moment is not all of you.',
    nextAction:
      'You could say, "I was sharp earlier, and I\'m sorry," or just sit with them. Next time your temper rises, make sure they are safe and step away. If it keeps happening, tell a doctor or nurse.',
  },
  resentment: {
    situation:
      'Think of one moment when the resentment flared. Who was there, and what did you give up?',
    thought: 'What do you tell yourself it means that you feel this way? You can be honest here.',
    emotions: 'Resentment often sits on top of something else, like loneliness.',
    evidenceFor:
      'Has the resentment shown in anything you did or said? Feeling it is not the same as doing it.',
    evidenceAgainst: [
      'Is it the person you resent, or what is being asked of you?',
      'What did you do for them even while you felt it?',
      'What have you had to give up?',
    ],
    balancedThought: 'Two things can be true at once. Try starting with "I resent this, and..."',
    nextAction:
      'Resentment often points to something you need. Name one task that someone else could take this week. If it came out as sharp words, say you are sorry.',
  },
  facility: {
    situation:
      'Think of one moment when outside care was on your mind: a call, a visit, a goodbye at the door.',
    thought:
      'What does this choice seem to say about you? Include any promise you feel you are breaking.',
    emotions: 'It is common to feel loss and relief about the same choice.',
    evidenceFor: 'What is hard about this choice, for them or for you? Keep to what you know.',
    evidenceAgainst: [
      'What do they need now that one person cannot give?',
      'If you made a promise, what did you know when you made it?',
      'What will you still do for them?',
    ],
    balancedThought: 'What would you tell a friend who had tried all that you have tried?',
    nextAction: 'Write down one thing that only you can give them, whoever does the daily care.',
  },
  end_wish: {
    situation:
      'When did the wish come? Say what you had just seen or done. You can be honest here.',
    thought:
      'What do you tell yourself the wish says about you? Use the words in your head, even harsh ones.',
    emotions: 'This wish often comes with grief for someone who is still here.',
    evidenceFor:
      'Have you done anything you regret, or is it only the wish? A wish is not an action.',
    evidenceAgainst: [
      'What is it that you long to be over: the suffering, the waiting, the strain?',
      'What did you do for them right after the wish came?',
      'If they could be well and at ease, would you still wish it?',
    ],
    balancedThought: 'If another caregiver whispered this to you, what would you say back?',
    nextAction:
      'Saying it aloud can help. A doctor, a nurse or a caregiver group will have heard it many times. If the wish ever becomes an urge to harm them or yourself, get help right away.',
  },
};

const AFTER_CARING_PROMPTS: Record<GuiltType, GuiltPrompts> = {
  rest: {
    situation: 'Think of one time you rested or enjoyed something, and the guilt arrived.',
    thought: 'What did enjoying it seem to say about you, or about how much they mattered?',
    emotions: 'A good moment and grief can share the same hour.',
    evidenceFor: 'Did your rest take anything away from them? Keep to what happened.',
    evidenceAgainst: [
      'How long did you go without real rest?',
      'In what ways do you still carry them with you?',
      'What would someone who loves you want for you now?',
    ],
    balancedThought: 'What would you tell a friend who was resting after all that you did?',
    nextAction: 'Choose one small thing you gave up while caring, and make room for it this week.',
  },
  patient: {
    situation: 'Which moment do you keep going back to? Say what brought it to mind this time.',
    thought: 'What do you tell yourself when you replay it?',
    emotions: 'Think of how it feels to remember it now.',
    evidenceFor: PROMPTS.patient.evidenceFor,
    evidenceAgainst: [
      'What ordinary, gentle days does this memory leave out?',
      'How tired were you then?',
      'What do you know now that you could not have known then?',
    ],
    balancedThought: 'Say what you regret, then add what else was true of that time.',
    nextAction:
      'It is not too late to put it into words. Write them a few lines with what you wish you had said, just for you to keep.',
  },
  resentment: {
    situation: 'Think of one moment when you felt what the caring cost you, or who was not there.',
    thought: 'What do you tell yourself it means that you still feel this?',
    emotions: 'Anger is often part of grief.',
    evidenceFor: PROMPTS.resentment.evidenceFor,
    evidenceAgainst: [
      'Is it the person you resent, or what the caring took?',
      'What did you keep doing even while you felt it?',
      'Which of your own losses has no one asked about?',
    ],
    balancedThought: PROMPTS.resentment.balancedThought,
    nextAction: 'Tell one person what the caring cost you. Your losses count too.',
  },
  facility: {
    situation: 'What brought the decision back to mind? A sentence is enough.',
    thought:
      'Finish the sentence that starts "If only I had", and say what it seems to mean about you.',
    emotions: 'Looking back can bring doubt and relief together.',
    evidenceFor: 'What was hard about the choice? Keep to what you know, not what might have been.',
    evidenceAgainst: [
      'What did you know on the day you decided?',
      'What would the other choice have cost you both?',
      'How did you keep caring afterward?',
    ],
    balancedThought: 'What would you say to yourself as you were on the day you had to choose?',
    nextAction:
      'Write down the reasons you had at the time, and read them when the doubt comes back.',
  },
  end_wish: {
    situation: 'When did you notice the relief, or remember the wish? You can be honest here.',
    thought: 'What do you tell yourself about the kind of person who feels that?',
    emotions: 'Relief and grief can both be strong at once.',
    evidenceFor:
      'Did you do anything you regret, or was it only the wish? A wish does not make things happen.',
    evidenceAgainst: [
      'What are you relieved to be free of?',
      'What did you keep doing for them while you wished it were over?',
      'What do you miss?',
    ],
    balancedThought: PROMPTS.end_wish.balancedThought,
    nextAction:
      'Say it aloud to one person. A grief counselor or a group of former caregivers will have heard it many times.',
  },
};

export function getGuiltPrompts(guiltType: GuiltType, hasCaringEnded: boolean): GuiltPrompts {
  return (hasCaringEnded ? AFTER_CARING_PROMPTS : PROMPTS)[guiltType];
}
