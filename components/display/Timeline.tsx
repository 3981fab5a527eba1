import type { ReactNode } from 'react';
import { View } from 'react-native';
import { spacing } from '@/theme/dimensions';
import { createStyleHook } from '@/theme/ThemeContext';
import { Card, CardSection } from '../layout/Card';
import { Column, Row } from '../layout/Stack';
import { TitleRow } from '../layout/TitleRow';
import { Bubble } from './Bubble';
import { Text } from './Text';

export interface TimelineEntry {
  id: string;
  /** A small `Avatar`, or an `IconBadge` of size `marker`. */
  marker: ReactNode;
  title: string;
  /** The time, or a chip in its place. */
  accessory: ReactNode;
  text?: string;
}

export function Timeline({ entries }: { entries: TimelineEntry[] }): ReactNode {
  const styles = useStyles();
  return (
    <Card>
      <CardSection role="list" style={styles.list}>
        {entries.map(({ id, marker, title, accessory, text }, index) => {
          const isLast = index === entries.length - 1;
          return (
            <Row key={id} role="listitem" gap="md" align="stretch">
              <Column gap="none" align="center">
                {marker}
                {!isLast && <View style={styles.connector} />}
              </Column>
              <Column gap="xs" isFlexible style={[styles.content, !isLast && styles.spaced]}>
                <TitleRow
                  accessory={
                    typeof accessory === 'string' ? (
                      <Text variant="caption" color="textTertiary">
                        {accessory}
                      </Text>
                    ) : (
                      accessory
                    )
                  }
                >
                  <Text weight="medium">{title}</Text>
                </TitleRow>
                {text ? (
                  <Bubble>
                    <Text selectable>{text}</Text>
                  </Bubble>
                ) : null}
              </Column>
            </Row>
          );
        })}
      </CardSection>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  list: { gap: 0 },
  connector: { flex: 1, width: 2, backgroundColor: colors.divider },
  content: { paddingTop: spacing.xs },
  spaced: { paddingBottom: spacing.lg },
}));
