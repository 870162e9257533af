import type { MessageSearchResult } from '@all-one/client';
import { useMemo, type ReactElement } from 'react';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme';
import { formatActivityTime } from '../../../ui/time-format';
import { ActivityRow } from '../ActivityRow';
import { createMessagePreview, formatPreview } from '../preview/preview';
import { PreviewLine } from '../preview/PreviewLine';
import type { PreviewOptions } from '../preview/use-preview-options';
import { createSnippet } from './snippet';

interface MessageResultRowProps {
  result: MessageSearchResult;
  query: string;
  previewOptions: PreviewOptions;
  onPress: () => void;
}

export function MessageResultRow({
  result: { conversation, message },
  query,
  previewOptions,
  onPress,
}: MessageResultRowProps): ReactElement {
  const styles = useStyles();
  const { currentUserId, startOfTodayMs } = previewOptions;
  const preview = createMessagePreview(message, conversation, previewOptions);
  const snippet = useMemo(() => createSnippet(preview.text, query), [preview.text, query]);

  return (
    <ActivityRow
      conversation={conversation}
      currentUserId={currentUserId}
      time={formatActivityTime(message.createdAt, startOfTodayMs)}
      description={formatPreview(preview)}
      onPress={onPress}
    >
      <PreviewLine preview={preview}>
        {snippet.map(({ text, isMatch }, index) =>
          isMatch ? (
            <Text key={index} variant="subhead" color="accent" style={styles.match}>
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </PreviewLine>
    </ActivityRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  match: { backgroundColor: colors.accentTint },
}));
