import type { ProfileFields, RecipientType } from '@/domain/profile';

interface HelpRequest {
  label: string;
  message: string;
}

type HelpRequests = [HelpRequest, ...HelpRequest[]];

// Each message asks for one thing, without an apology, and can be sent as it is. The app does not
// know the name or gender of the person cared for, so no message needs them.
const CARING_MESSAGES: Record<
  RecipientType,
  Record<'cover' | 'meal' | 'errand' | 'listen', string>
> = {
  parent: {
    cover:
      "I could use a hand this week. Could you take a turn visiting for an hour? It's mostly keeping company, and a different face would do us both good.",
    meal: "Between my own life and looking after a parent, dinner keeps slipping. If you're cooking this week, would you make a little extra? Anything is fine.",
    errand:
      "I'm running errands for two these days. Could you take one off my list this week, like the pharmacy or groceries? I'll send the details.",
    listen:
      "Looking after a parent is a lot more than I let on. Do you have ten minutes for a call this week? I don't need advice, just an ear.",
  },
  spouse: {
    cover:
      "I haven't had an hour to myself in a while. Could you come by one day this week and keep my other half company? It would do us both good.",
    meal: "We're managing, but cooking is the thing that slips. If you're making dinner this week, would you make enough for two more? Anything is fine.",
    errand:
      "I'm doing both our shares these days. Could you pick up a few things for us next time you're out? I'll send a short list.",
    listen:
      "The person I'd usually talk things over with is the one I'm worried about. Do you have ten minutes this week? I don't need advice, just an ear.",
  },
  child: {
    cover:
      "I could use an hour off from being the parent on duty. Could you take over one day this week? I'll show you the routine and keep my phone on.",
    meal: "It's a full week for our family. If you're cooking, would you make a little extra for us? Simple is perfect, and I'll tell you what works.",
    errand:
      "Getting out the door takes a lot for us right now. Could you pick up a few things next time you're out? I'll send a short list.",
    listen:
      "I love my kid, and this is hard. Do you have ten minutes for a call this week? I don't need ideas or a bright side, just an ear.",
  },
  other: {
    cover:
      "I'm running low this week. Could you stay with the person I look after for an hour one day soon, so I can get a break?",
    meal: "I'm looking after someone, and dinner keeps slipping. If you're cooking this week, would you make a little extra? Anything is fine.",
    errand:
      "I've got my hands full this week. Could you pick up a few things for me next time you're out? I'll send a short list.",
    listen:
      "Looking after someone is taking more out of me than I let on. Do you have ten minutes this week? I don't need advice, just an ear.",
  },
};

// Caring can end through a death, a move or a recovery, so no message assumes which.
const CARING_ENDED_REQUESTS: HelpRequests = [
  {
    label: 'Keep me company',
    message:
      "The days are quieter than I'm used to. Would you like to get a coffee or take a walk this week? We don't have to talk about anything big.",
  },
  {
    label: 'Share a meal',
    message:
      "I haven't felt much like cooking lately. Could we eat together one night this week? Anything is fine.",
  },
  {
    label: 'Help me sort things out',
    message:
      "There's a pile of things to sort out, and I keep putting it off. Could you sit with me for an hour while I make a start?",
  },
  {
    label: 'Just listen',
    message:
      "It's all catching up with me now that I've stopped. Do you have ten minutes for a call this week? I don't need advice, just an ear.",
  },
];

export function getHelpRequests({
  recipientType,
  hasCaringEnded,
}: Pick<ProfileFields, 'recipientType' | 'hasCaringEnded'>): HelpRequests {
  if (hasCaringEnded) return CARING_ENDED_REQUESTS;
  const { cover, meal, errand, listen } = CARING_MESSAGES[recipientType ?? 'other'];
  return [
    { label: 'Cover an hour for me', message: cover },
    { label: 'Bring a meal', message: meal },
    { label: 'Run an errand', message: errand },
    { label: 'Just listen', message: listen },
  ];
}
