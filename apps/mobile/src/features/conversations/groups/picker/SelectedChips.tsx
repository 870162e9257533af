import type { Contact } from '@all-one/protocol';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Icon } from '../../../../ui/Icon';
import { Pressable } from '../../../../ui/Pressable';
import { Text } from '../../../../ui/Text';
import { createThemedStyles, MAX_BAR_FONT_SCALE, SIZES } from '../../../../ui/theme';
import { getDisplayName } from '../../../users/display-name';
import { getFirstName } from '../../../users/first-name';
import { UserAvatar } from '../../../users/UserAvatar';

interface SelectedChipsProps {
  contacts: Contact[];
  onRemove: (userId: string) => void;
}

/** Keeps its height while empty, so that the first selection does not move the list. */
export function SelectedChips({ contacts, onRemove }: SelectedChipsProps): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const contentWidthRef = useRef(0);

  function scrollToNewChip(contentWidth: number): void {
    if (contentWidth > contentWidthRef.current) scrollRef.current?.scrollToEnd();
    contentWidthRef.current = contentWidth;
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToNewChip}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {contacts.length === 0 && (
        <Text variant="subhead" color="secondaryText" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          Choose at least one person.
        </Text>
      )}
      {contacts.map((contact) => (
        <Pressable
          key={contact.id}
          aria-label={`Remove ${getDisplayName(contact)}`}
          hitSlop={4}
          onPress={() => onRemove(contact.id)}
          style={styles.chip}
        >
          <UserAvatar profile={contact} size={28} />
          <Text variant="subhead" weight="medium" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {getFirstName(contact)}
          </Text>
          <Icon icon={X} color="secondaryText" size={16} />
        </Pressable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0, height: 48 },
  content: { alignItems: 'center', gap: 8, paddingHorizontal: SIZES.screenMargin },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 4,
    paddingEnd: 10,
    borderRadius: 18,
    backgroundColor: colors.accentTint,
  },
}));
