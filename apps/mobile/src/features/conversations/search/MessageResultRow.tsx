import type { MessageSearchResult } from '@all-one/client';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { PERSON_ROW_AVATAR_SIZE } from '../../../ui/PersonRow';
import { RowContainer } from '../../../ui/RowContainer';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme';
import { formatActivityTime } from '../../../ui/time-format';
import { getConversationTitle } from '../conversation-title';
import { ConversationAvatar } from '../ConversationAvatar';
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
  const title = getConversationTitle(conversation, currentUserId);
  const time = formatActivityTime(message.createdAt, startOfTodayMs);
  const preview = createMessagePreview(message, conversation, previewOptions);
  const snippet = useMemo(() => createSnippet(preview.text, query), [preview.text, query]);

  return (
    <RowContainer aria-label={`${title}, ${formatPreview(preview)}, ${time}`} onPress={onPress}>
      <ConversationAvatar
        conversation={conversation}
        currentUserId={currentUserId}
        size={PERSON_ROW_AVATAR_SIZE}
      />
      <View style={styles.fill}>
        <View style={styles.line}>
          <Text
            variant="headline"
            align="left"
            numberOfLines={1}
            directionFrom={title}
            style={styles.fill}
          >
            {title}
          </Text>
          <Text variant="footnote" color="secondaryText">
            {time}
          </Text>
        </View>
        <View style={styles.line}>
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
        </View>
      </View>
    </RowContainer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  match: { backgroundColor: colors.accentTint },
}));
