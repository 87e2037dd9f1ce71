import type { ReactNode } from 'react';
import { getSuggestedEmotions } from '@/content/emotions';
import { isBlank } from '@/domain/text';
import { MAX_EMOTION_COUNT, MAX_EMOTION_NAME_LENGTH } from '@/domain/thoughtRecord';
import { addEmotion, hasEmotionName, listEmotions } from '@/domain/thoughtRecordInput';
import { useProfile } from '@/state/profile';
import { Button } from '@/ui/Button';
import { Chip, ChipGroup } from '@/ui/Chip';
import { Caption } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { RatingCard } from './RatingCard';
import { StepHeading } from './StepHeading';
import type { StepProps } from './StepProps';

export function EmotionsStep({
  guiltType,
  input,
  prompts,
  exampleDisclosure,
  onChange,
}: StepProps): ReactNode {
  const { emotions, pendingEmotionName } = input;
  const suggestedNames = getSuggestedEmotions(guiltType, useProfile().hasCaringEnded);
  const customNames = emotions
    .filter((emotion) => !suggestedNames.some((name) => hasEmotionName(emotion, name)))
    .map(({ name }) => name);
  // The pending name counts toward the limit, so that a chip cannot displace it.
  const isFull = listEmotions(input).length >= MAX_EMOTION_COUNT;

  function addPendingEmotion(): void {
    onChange({ emotions: listEmotions(input), pendingEmotionName: '' });
  }

  function renderChip(name: string, chipIndex: number): ReactNode {
    const otherEmotions = emotions.filter((emotion) => !hasEmotionName(emotion, name));
    const isSelected = otherEmotions.length < emotions.length;

    return (
      <Chip
        key={chipIndex}
        role="checkbox"
        label={name}
        tone="guilt"
        isSelected={isSelected}
        isDisabled={isFull && !isSelected}
        onPress={() =>
          onChange({ emotions: isSelected ? otherEmotions : addEmotion(emotions, name) })
        }
      />
    );
  }

  function setIntensity(emotionIndex: number, intensity: number): void {
    onChange({
      emotions: emotions.map((emotion, index) =>
        index === emotionIndex ? { ...emotion, intensity } : emotion,
      ),
    });
  }

  return (
    <>
      <StepHeading
        question="What did you feel?"
        prompt={`${prompts.emotions} Pick up to five, then rate each one below.`}
      />
      {exampleDisclosure}
      <ChipGroup role="group" label="Feelings">
        {[...suggestedNames, ...customNames].map(renderChip)}
      </ChipGroup>
      {emotions.length < MAX_EMOTION_COUNT ? (
        <TextField
          label="Another feeling"
          isLabelHidden
          placeholder="Or use your own word"
          value={pendingEmotionName}
          onChangeText={(name) => onChange({ pendingEmotionName: name })}
          onSubmitEditing={addPendingEmotion}
          returnKeyType="done"
          maxLength={MAX_EMOTION_NAME_LENGTH}
          tone="guilt"
        />
      ) : (
        <Caption>That makes five. To add another, tap one to remove it.</Caption>
      )}
      {emotions.length < MAX_EMOTION_COUNT && !isBlank(pendingEmotionName) && (
        <Button variant="secondary" label="Add this feeling" onPress={addPendingEmotion} />
      )}
      {emotions.map(({ name, intensity }, emotionIndex) => (
        <RatingCard
          key={`${emotionIndex} ${name}`}
          label={`${name}: how strong?`}
          scale="intensity"
          value={intensity}
          onChange={(value) => setIntensity(emotionIndex, value)}
        />
      ))}
    </>
  );
}
