interface SelfCompassionStep {
  title: string;
  instruction: string;
}

interface SelfCompassionText {
  steps: [SelfCompassionStep, SelfCompassionStep, SelfCompassionStep];
  kindSentences: string[];
}

const LAST_STEP: SelfCompassionStep = {
  title: 'Now, something kind.',
  instruction: 'Say it slowly, as you would to a friend.',
};

const CARING_TEXT: SelfCompassionText = {
  steps: [
    {
      title: 'This is hard.',
      instruction:
        "Rest a hand on your chest, if that feels all right. Think of the hardest part of today. You don't have to fix it. Just let it count.",
    },
    {
      title: 'Other caregivers feel it too.',
      instruction:
        'Right now, someone else is tired, running out of patience and wondering if they do enough. They are not failing. Neither are you.',
    },
    LAST_STEP,
  ],
  kindSentences: [
    "I'm doing a hard thing, and I don't have to do it perfectly.",
    'I can be tired and still be loving.',
    'I am one person. What I did today can be enough.',
    'I need care too, and that takes nothing from them.',
    'One bad moment is not the whole of me.',
  ],
};

// Caring can end through a death, a move or a recovery, so no sentence assumes which.
const CARING_ENDED_TEXT: SelfCompassionText = {
  steps: [
    {
      title: 'This is still hard.',
      instruction:
        'Rest a hand on your chest, if that feels all right. Notice what is here: grief, relief, both, or nothing much. Just let it be here.',
    },
    {
      title: 'Others have felt it too.',
      instruction:
        "Many people whose caring has ended feel lost, or lighter, and then guilty about it. You wouldn't judge them. You are one of them.",
    },
    LAST_STEP,
  ],
  kindSentences: [
    'I did what I could with what I knew then.',
    "Feeling relief doesn't mean I didn't care.",
    'I gave a lot. I can take my time now.',
    'The hard days were not the whole story.',
    "I'm allowed to have a good day.",
  ],
};

export function getSelfCompassionText(hasCaringEnded: boolean): SelfCompassionText {
  return hasCaringEnded ? CARING_ENDED_TEXT : CARING_TEXT;
}
