import type { ProfileFields, RecipientType } from '@/domain/profile';
import type { GuiltType } from '@/domain/thoughtRecord';

/** One invented caregiver's answers, which continue from step to step. */
export interface GuiltExample {
  situation: string;
  thought: string;
  emotions: string;
  evidenceFor: string;
  evidenceAgainst: string;
  balancedThought: string;
  outcome: string;
}

/** `other` and `afterCaring` name no relationship, and `afterCaring` does not say how caring ended. */
const EXAMPLES: Record<GuiltType, Record<RecipientType | 'afterCaring', GuiltExample>> = {
  rest: {
    parent: {
      situation:
        'I met a friend for lunch while a neighbor sat with Mom. I checked my phone the whole time.',
      thought: "I'm selfish. She never took a day off from me.",
      emotions: 'Guilty 80%, anxious 60%.',
      evidenceFor: 'She asked twice where I was.',
      evidenceAgainst:
        'She was safe and had eaten. I had been there every day for three weeks. I was gentler with her that evening.',
      balancedThought:
        'Mom missed me for two hours, and she was fine. Breaks are part of how I keep going.',
      outcome:
        'I believed it 85%, and now 45%. The guilt went from 80% to 50%. Not gone, but I would go to lunch again.',
    },
    spouse: {
      situation:
        'I took the walk we used to take together, and I enjoyed it. He was at home in his chair.',
      thought: "I have no right to enjoy things he can't do anymore.",
      emotions: 'Guilty 80%, sad 70%.',
      evidenceFor: 'He looked wistful when I put my coat on.',
      evidenceAgainst:
        'Staying in would not make him well. He had what he needed. I came home with something to tell him.',
      balancedThought:
        "I'm sad that he can't come, and I still need air. Giving up my life would not give him back his.",
      outcome:
        'I believed it 85%, and now 50%. The guilt went from 80% to 50%. The sadness stayed, and that makes sense.',
    },
    child: {
      situation: "I slept while the aide was here, instead of doing my son's exercises with him.",
      thought: 'A good parent would use every spare minute to help him.',
      emotions: 'Guilty 85%, anxious 60%.',
      evidenceFor: "We missed that day's exercises.",
      evidenceAgainst:
        'We did them five days out of seven. I had been up with him three times that night. He was happy with the aide.',
      balancedThought:
        "One missed day won't decide his future. He needs a parent who can last, and that takes sleep.",
      outcome:
        'I believed it 90%, and now 55%. The guilt went from 85% to 55%. That is enough for today.',
    },
    other: {
      situation: 'I turned my phone off for an afternoon and missed a call from them.',
      thought: "I'm selfish for wanting time to myself.",
      emotions: 'Guilty 80%, anxious 60%.',
      evidenceFor: 'They had to wait three hours for an answer.',
      evidenceAgainst:
        'It was not urgent, and they had another number to call. It was my first free afternoon this month.',
      balancedThought:
        "I can be dependable without being available every minute. Needing a break isn't selfish.",
      outcome:
        'I believed it 80%, and now 40%. The guilt went from 80% to 50%. Not gone, but quieter.',
    },
    afterCaring: {
      situation:
        "I slept until nine, had a slow breakfast and realized I hadn't thought of them all morning.",
      thought: 'If I can enjoy myself already, I must not have cared that much.',
      emotions: 'Guilty 75%, sad 60%, relieved 40%.',
      evidenceFor: 'I did enjoy the morning.',
      evidenceAgainst:
        'I had four years of broken nights. I still reach for the phone to check on them.',
      balancedThought: "A good morning doesn't measure my love. I can rest and miss them too.",
      outcome: 'I believed it 75%, and now 40%. The guilt went from 75% to 45%. I still miss them.',
    },
  },
  patient: {
    parent: {
      situation: 'Dad asked what day it was for the tenth time, and I shouted, "I just told you."',
      thought: "I'm cruel. He deserves someone better.",
      emotions: 'Ashamed 90%, exhausted 80%.',
      evidenceFor: 'I raised my voice, and he looked startled.',
      evidenceAgainst:
        'I answered kindly nine times. I had slept four hours. Afterward I made him tea and sat with him.',
      balancedThought:
        "I shouted, and I'm sorry for it. That was one minute of a long day of looking after him.",
      outcome:
        "I believed it 90%, and now 45%. The shame went from 90% to 55%. I'll write the day on the whiteboard.",
    },
    spouse: {
      situation:
        'We were late for the clinic. She was struggling with her buttons, and I said, "Oh, just let me do it."',
      thought: "I made her feel small. I'm a terrible partner.",
      emotions: 'Ashamed 85%, sad 70%.',
      evidenceFor: 'My voice was sharp, and she was quiet in the car.',
      evidenceAgainst:
        'Most mornings I wait. I was afraid of losing the appointment. I held her hand in the waiting room.',
      balancedThought:
        'I was rushed and I was sharp. I can apologize. One morning is not our whole life together.',
      outcome:
        "I believed it 85%, and now 40%. The shame went from 85% to 50%. I'll tell her tonight.",
    },
    child: {
      situation:
        'My daughter had been screaming for an hour at bedtime, and I yelled at her to stop.',
      thought: "She can't help it, and I yelled anyway. I'm a bad parent.",
      emotions: 'Ashamed 90%, helpless 75%.',
      evidenceFor: 'I yelled, and she cried harder.',
      evidenceAgainst:
        "I stayed calm for most of that hour. I hadn't eaten since noon. I went back and stayed until she slept.",
      balancedThought:
        'I ran out of patience, and then I went back to her. She needs a parent who makes it right, and I need help with bedtimes.',
      outcome:
        "I believed it 90%, and now 50%. The shame went from 90% to 60%. I'll eat before bedtime tomorrow.",
    },
    other: {
      situation: 'They called for the fourth time while I was at work. I said, "What is it now?"',
      thought: "I'm not a kind enough person to be doing this.",
      emotions: 'Ashamed 80%, frustrated 65%.',
      evidenceFor: 'I was curt, and they apologized for bothering me.',
      evidenceAgainst:
        'I picked up all four times. I was behind on a deadline. I called back that evening.',
      balancedThought:
        'I was stretched and it showed. I can apologize for my tone and still be someone who cares well.',
      outcome:
        "I believed it 80%, and now 40%. The shame went from 80% to 45%. I'll suggest a set time to talk.",
    },
    afterCaring: {
      situation: 'I found their mug and remembered the night I shouted over a spilled drink.',
      thought: 'That night is who I really was to them.',
      emotions: 'Regretful 90%, sad 80%.',
      evidenceFor: 'I did shout, and I never apologized.',
      evidenceAgainst:
        "There were a thousand other nights. I don't replay them because nothing went wrong. I had barely slept that week.",
      balancedThought:
        'I wish I had been gentler that night. They also had years of me showing up.',
      outcome:
        'I believed it 85%, and now 55%. The regret went from 90% to 70%. I may need to come back to this one.',
    },
  },
  resentment: {
    parent: {
      situation:
        "My brother sent vacation photos while I was changing Dad's sheets. I felt angry at them both.",
      thought: "A good daughter wouldn't feel this way.",
      emotions: 'Guilty 80%, angry 70%, lonely 60%.',
      evidenceFor: 'I was quiet with Dad for the rest of the evening.',
      evidenceAgainst:
        "I still made his dinner and sat with him. I haven't had a day off since May. Anyone would feel that.",
      balancedThought:
        "I resent the situation, not Dad. I keep showing up, and I'm allowed to be tired of it.",
      outcome:
        'I believed it 85%, and now 40%. The guilt went from 80% to 45%. I might ask my brother for a weekend.',
    },
    spouse: {
      situation:
        'Friends told us about their travel plans. I looked at my husband and thought, that was supposed to be us.',
      thought: "He didn't choose this. Resenting him makes me heartless.",
      emotions: 'Guilty 85%, grieving 75%, envious 60%.',
      evidenceFor: 'I barely spoke on the way home.',
      evidenceAgainst:
        'I helped him to bed as carefully as ever. I wanted that trip with him, not without him.',
      balancedThought:
        "I love him, and I'm angry about the life we lost. It happened to both of us.",
      outcome:
        'I believed it 85%, and now 40%. The guilt went from 85% to 45%. Underneath, it was mostly grief.',
    },
    child: {
      situation:
        'I turned down a job because of the therapy schedule. Then I heard other parents complain about soccer practice.',
      thought: 'What kind of parent resents their own child?',
      emotions: 'Ashamed 85%, envious 70%, lonely 65%.',
      evidenceFor: 'For a moment I wished for an easier life.',
      evidenceAgainst:
        'I took her to therapy that same afternoon and cheered her on. What I resent is having so little help.',
      balancedThought:
        'I love my child, and I miss the things I gave up. Neither one cancels the other.',
      outcome:
        'I believed it 85%, and now 45%. The shame went from 85% to 50%. It helped just to write it down.',
    },
    other: {
      situation:
        'I canceled my plans again because no one else would go over. I fumed the whole way there.',
      thought: "If I really cared, I wouldn't mind.",
      emotions: 'Guilty 75%, angry 70%.',
      evidenceFor: 'I rushed the visit.',
      evidenceAgainst:
        'I still went. It was the third time this month. No one ever asked whether I could take this on.',
      balancedThought:
        'I care about them, and I mind doing it alone. Minding tells me that I need help.',
      outcome:
        "I believed it 80%, and now 35%. The guilt went from 75% to 40%. I'm still angry, and that's fair.",
    },
    afterCaring: {
      situation:
        'A relative who never helped told me how hard it had all been on them. I had to leave the room.',
      thought: "It's over. Only a bitter person would still be angry.",
      emotions: 'Angry 80%, ashamed 60%, lonely 60%.',
      evidenceFor: "I haven't returned their call.",
      evidenceAgainst:
        'I gave up six years and a job. There was no time to be angry then. I did the caring anyway.',
      balancedThought:
        "I'm glad I was there, and it cost me a great deal. I'm only now free to feel that.",
      outcome:
        'I believed it 75%, and now 35%. The anger went from 80% to 70%. I feel less ashamed of it.',
    },
  },
  facility: {
    parent: {
      situation:
        'I toured a care home after Mom fell again. Years ago I promised I would never move her.',
      thought: "I'm breaking my promise and abandoning her.",
      emotions: 'Guilty 90%, sad 80%, afraid 60%.',
      evidenceFor: 'I did promise, and she wants to stay at home.',
      evidenceAgainst:
        "I promised before she needed someone awake all night. I can't lift her. I would visit, and speak up for her.",
      balancedThought:
        'What I meant was that she would always be looked after. I am trying to keep that promise.',
      outcome:
        'I believed it 90%, and now 55%. The guilt went from 90% to 65%. It is still a sad decision.',
    },
    spouse: {
      situation: 'When I left the care home, my wife asked why she could not come with me.',
      thought: 'I said in sickness and in health, and I gave up on her.',
      emotions: 'Guilty 95%, lonely 85%.',
      evidenceFor: 'She wants to come home, and I said no.',
      evidenceAgainst:
        'She got out twice at night while I slept. It takes three shifts to do what I did alone. I am there most days.',
      balancedThought:
        "I haven't left her. Other people do the nights now, and I am still the one who knows her best.",
      outcome:
        'I believed it 95%, and now 65%. The guilt went from 95% to 75%. The goodbyes still hurt.',
    },
    child: {
      situation:
        'I filled out the forms for a residential program for my son, then hid them in a drawer.',
      thought: "Real parents don't hand their child to strangers.",
      emotions: 'Guilty 90%, afraid 85%.',
      evidenceFor: 'Change is hard for him, and no one knows him as I do.',
      evidenceAgainst:
        "He is bigger than I am now. The staff are trained and rested. I won't be able to do this forever, and I can help him settle.",
      balancedThought:
        'Finding more people to care for him is part of being his parent. I will still be his parent there.',
      outcome:
        "I believed it 90%, and now 60%. The guilt went from 90% to 70%. I don't have to decide today.",
    },
    other: {
      situation: 'I called an agency about daily care. They had told me they only want me.',
      thought: "I'm handing them off because I'm selfish.",
      emotions: 'Guilty 85%, anxious 65%, relieved 30%.',
      evidenceFor: "They don't want it, and part of me would be relieved.",
      evidenceAgainst:
        'I did it alone for two years. They need more hours than I have. I called five agencies to find a good one.',
      balancedThought:
        'Their needs have outgrown one person. Arranging good care is a way of caring.',
      outcome:
        'I believed it 80%, and now 40%. The guilt went from 85% to 55%. I can make the next call.',
    },
    afterCaring: {
      situation: 'I drove past the care home and had to pull over.',
      thought: 'If only I had kept them at home. I failed them.',
      emotions: 'Regretful 90%, sad 85%.',
      evidenceFor: 'They wanted to stay at home, and the first weeks there were hard.',
      evidenceAgainst:
        "They had fallen three times. The doctor said home was not safe. I can't know that the other way would have gone better.",
      balancedThought:
        'There was no painless choice. I made the most careful one I could with what I knew.',
      outcome:
        'I believed it 90%, and now 55%. The regret went from 90% to 70%. The sadness can stay a while.',
    },
  },
  end_wish: {
    parent: {
      situation:
        "Mom didn't know me again today. In the car I thought, I wish it would end for her.",
      thought: 'Only a monster would wish that about their own mother.',
      emotions: 'Ashamed 95%, grieving 85%.',
      evidenceFor: 'I did think it, and not for the first time.',
      evidenceAgainst:
        'I had just spent an hour helping her eat. If she could be herself again, I would want twenty more years.',
      balancedThought:
        "I want her suffering to be over, and I'm worn out from watching it. I can wish that and love her.",
      outcome:
        "I believed it 90%, and now 50%. The shame went from 95% to 60%. I'm still sad, and less alone with it.",
    },
    spouse: {
      situation: 'I was up with him at 3 a.m. and caught myself planning my life after he is gone.',
      thought: "I'm betraying him. I must not love him anymore.",
      emotions: 'Ashamed 90%, exhausted 90%, lonely 70%.',
      evidenceFor: 'For a moment the idea felt like relief.',
      evidenceAgainst:
        'What I pictured was sleep and quiet. I thought it while rubbing his back. I dread losing him too.',
      balancedThought:
        "I long for this hard time to be over. That's exhaustion and grief, and the love is still here.",
      outcome:
        "I believed it 85%, and now 45%. The shame went from 90% to 55%. I'll tell the nurse how the nights are.",
    },
    child: {
      situation:
        "Filling out next year's care plan, I thought, I can't do forty more years. I wished the caring were over.",
      thought: "A parent who thinks that doesn't deserve their child.",
      emotions: 'Ashamed 95%, afraid 80%, trapped 75%.',
      evidenceFor: 'I thought it, and in that moment I meant it.',
      evidenceAgainst:
        'I finished all twelve pages to get her what she needs. I want the fear and the fighting for services to stop. I want her.',
      balancedThought:
        'I love my child, and the years ahead frighten me. The wish means I need more help than I have.',
      outcome:
        'I believed it 95%, and now 60%. The shame went from 95% to 65%. I might tell one other parent.',
    },
    other: {
      situation:
        'The hospital called to say they had pulled through again. My heart sank before I felt glad.',
      thought: 'I must be a terrible person to feel that.',
      emotions: 'Ashamed 90%, exhausted 80%.',
      evidenceFor: 'My first feeling was disappointment.',
      evidenceAgainst:
        'It was the fourth emergency this year. I know how much pain they go back to. I drove straight there.',
      balancedThought:
        "I want the pain and the waiting to stop. A feeling I didn't choose says less than what I do.",
      outcome:
        'I believed it 90%, and now 50%. The shame went from 90% to 55%. It looks smaller written down.',
    },
    afterCaring: {
      situation: 'Someone said I must be heartbroken. I nodded, but what I mostly felt was relief.',
      thought: "I wished for it to be over, and now I'm glad. I must not have loved them.",
      emotions: 'Ashamed 85%, relieved 70%, numb 50%.',
      evidenceFor: 'I did wish it, and I do feel lighter.',
      evidenceAgainst:
        'Wishing changed nothing. I cared for them the whole way through. I did much of my grieving along the way.',
      balancedThought:
        "I'm relieved that the hard part is over, and I miss who they were to me. Both are true.",
      outcome:
        'I believed it 85%, and now 45%. The shame went from 85% to 50%. There is room for both feelings.',
    },
  },
};

export function getGuiltExample(
  guiltType: GuiltType,
  { recipientType, hasCaringEnded }: Pick<ProfileFields, 'recipientType' | 'hasCaringEnded'>,
): GuiltExample {
  return EXAMPLES[guiltType][hasCaringEnded ? 'afterCaring' : (recipientType ?? 'other')];
}
