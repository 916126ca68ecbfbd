import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { layout, radius, space, themed, useTheme } from '../../styles/theme';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { EllipsisVerticalIcon, type Icon } from './icons';
import { Label } from './Label';
import { Panel } from './Panel';
import { Touchable } from './Touchable';

export interface CardAction {
  label: string;
  icon: Icon;
  kind: 'secondary' | 'danger';
  onPress(): void;
}

interface Props {
  name: string;
  hint: string;
  actions: CardAction[];
  onPress(): void;
  children: ReactNode;
  /** Outside the pressable part, so that it can hold buttons of its own. */
  footer?: ReactNode;
  testID: string;
}

/** A list card whose actions are reached by a swipe or from its menu. */
export function ActionCard({ name, hint, actions, onPress, children, footer, testID }: Props) {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const swipe = useRef<SwipeableMethods>(null);
  const [isMenuOpen, setMenuOpen] = useState(false);
  const [isSwiped, setSwiped] = useState(false);

  function run(action: CardAction) {
    swipe.current?.close();
    setMenuOpen(false);
    action.onPress();
  }

  const renderTray = () => (
    <View style={[styles.tray, { width: actions.length * 96 }]}>
      {isSwiped &&
        actions.map(action => {
          const ink = action.kind === 'danger' ? theme.danger : theme.accent;
          return (
            <Touchable
              key={action.label}
              onPress={() => run(action)}
              style={[styles.tile, styles[action.kind]]}
            >
              <action.icon size={22} color={ink} />
              <Label variant="smallStrong" colour={ink} maxFontSizeMultiplier={1.2}>
                {action.label}
              </Label>
            </Touchable>
          );
        })}
    </View>
  );

  return (
    <Swipeable
      ref={swipe}
      renderRightActions={renderTray}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableClose={() => setSwiped(false)}
    >
      <Panel testID={testID} style={styles.card}>
        <View style={styles.top}>
          <Touchable
            accessibilityHint={hint}
            onPress={() => isSwiped || onPress()}
            style={[layout.wideRow, styles.main]}
          >
            {children}
          </Touchable>
          <IconButton
            icon={EllipsisVerticalIcon}
            label={t('common.moreActions', { name })}
            aria-expanded={isMenuOpen}
            onPress={() => setMenuOpen(!isMenuOpen)}
            style={styles.menu}
          />
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
        {isMenuOpen && (
          <View style={[styles.footer, styles.buttons]}>
            {actions.map(action => (
              <Button
                key={action.label}
                {...action}
                onPress={() => run(action)}
                style={layout.grow}
              />
            ))}
          </View>
        )}
      </Panel>
    </Swipeable>
  );
}

const useStyles = themed(theme => ({
  card: { padding: 0, gap: 0 },
  top: { flexDirection: 'row' },
  main: { flex: 1, padding: space.m, paddingRight: 0 },
  menu: { marginTop: space.half },
  footer: { paddingHorizontal: space.m, paddingBottom: space.m, gap: space.s },
  buttons: { flexDirection: 'row', flexWrap: 'wrap' },
  tray: { flexDirection: 'row' },
  tile: {
    flex: 1,
    marginLeft: space.s,
    borderRadius: radius.card,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.half,
  },
  secondary: { backgroundColor: theme.accentWash },
  danger: { backgroundColor: theme.dangerWash },
}));
