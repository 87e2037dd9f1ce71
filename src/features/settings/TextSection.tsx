import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '@/ui/Card';
import { Section } from '@/ui/Section';
import { Caption, Text } from '@/ui/Text';
import { SPACING } from '@/ui/tokens';

interface TextSectionProps {
  title: string;
  items: { title: string; description: string }[];
}

/** A card of short titled paragraphs. */
export function TextSection({ title, items }: TextSectionProps): ReactNode {
  return (
    <Section title={title}>
      <RowGroup>
        {items.map((item) => (
          <View key={item.title} accessible style={styles.item}>
            <Text variant="bodyStrong">{item.title}</Text>
            <Caption>{item.description}</Caption>
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.xs, padding: SPACING.lg },
});
