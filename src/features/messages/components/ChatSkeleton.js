import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { BottomClearanceContext, SkeletonBlock, Stack } from '../../../components';
import { radii, sizes, spacing } from '../../../theme';

const BUBBLES = [
  { width: '55%', isOwn: false },
  { width: '70%', isOwn: false },
  { width: '45%', isOwn: true },
  { width: '60%', isOwn: false },
  { width: '35%', isOwn: true },
];

const ChatSkeleton = () => {
  const { t } = useTranslation();
  const marginBottom = useContext(BottomClearanceContext);

  return (
    <Stack
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.chat, { marginBottom }]}
    >
      {BUBBLES.map(({ width, isOwn }) => (
        <SkeletonBlock
          key={width}
          width={width}
          height={sizes.touchTarget}
          radius={radii.lg}
          style={isOwn && styles.own}
        />
      ))}
    </Stack>
  );
};

const styles = StyleSheet.create({
  chat: { flex: 1, justifyContent: 'flex-end', padding: spacing.gutter },
  own: { alignSelf: 'flex-end' },
});

export default ChatSkeleton;
