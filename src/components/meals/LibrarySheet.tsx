import { Children, cloneElement, isValidElement, type Component, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ModalProps,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { ActionSheetCustom } from 'react-native-actionsheet';

export interface LibrarySheetProps {
  /** Names the sheet for screen readers. */
  label: string;
  title: ReactElement;
  /** Each draws its own control, which calls `choose`. The last one closes the sheet and stays in sight. */
  options: ((choose: () => void) => ReactNode)[];
  cancelButtonIndex: number;
  /** Scroll with the options. */
  above: ReactNode;
  below: ReactNode;
  /** How far the sheet slides. */
  travel: number;
  animated: boolean;
  scrim: StyleProp<ViewStyle>;
  styles: Record<'overlay' | 'wrapper' | 'body' | 'titleBox', StyleProp<ViewStyle>>;
  onShow: () => void;
  /** Called at once for a choice, and for Close once the sheet has slid away. */
  onPress: (index: number) => void;
}

/** The members of react-native-actionsheet 2.4.2 that its types leave out. package.json pins that version. */
interface SheetInternals extends Component<LibrarySheetProps, { sheetAnim: Animated.Value }> {
  scrollEnabled: boolean;
  translateY: number | undefined;
  show(): void;
  hide(index: number): void;
  _renderOptions(): ReactNode;
}

const Sheet = ActionSheetCustom as unknown as new (props: LibrarySheetProps) => SheetInternals;

const SLIDE_MS = 180;

/** Takes the library's backdrop away: it is a control with no name, at which a screen reader would stop. */
export const BARE_FRAME = StyleSheet.create({
  overlay: { display: 'none' },
  wrapper: { justifyContent: 'center', pointerEvents: 'box-none' },
});

// The first tap after a search must choose, and not only close the keyboard. In a browser the list takes the focus, since
// the search field would open the keyboard unasked.
const LIST_PROPS: ScrollViewProps = { keyboardShouldPersistTaps: 'handled', tabIndex: 0, style: { outlineWidth: 0 } };

function withListProps(children: ReactNode): ReactNode {
  return Children.map(children, (child) => {
    if (!isValidElement<ScrollViewProps>(child)) return child;
    if (child.type === ScrollView) return cloneElement(child, LIST_PROPS);
    const frame = child.type === View || child.type === Animated.View;
    return frame ? cloneElement(child, {}, withListProps(child.props.children)) : child;
  });
}

/**
 * The library's sheet has rows of a fixed height with no role, stops at 70% of the window, and ignores the keyboard and
 * reduced motion. This subclass lifts those limits. It is open while it is mounted.
 */
export class LibrarySheet extends Sheet {
  constructor(props: LibrarySheetProps) {
    super(props);
    this.scrollEnabled = true;
    // The library takes its height from this, and would work it out again from the fixed rows for new props.
    this.translateY = undefined;
    this.componentWillReceiveProps = undefined;
  }

  componentDidMount(): void {
    this.show();
  }

  /** Where the slide starts. */
  _calculateHeight({ travel }: LibrarySheetProps): number {
    return travel;
  }

  _showSheet = (): void => this.slideTo(0);

  _hideSheet(done: () => void): void {
    this.slideTo(this.props.travel, done);
  }

  /** The library would report a choice only once the sheet had gone. */
  _createButton(draw: LibrarySheetProps['options'][number], index: number): ReactNode {
    const { cancelButtonIndex, onPress } = this.props;
    return draw(() => (index === cancelButtonIndex ? this.hide(index) : onPress(index)));
  }

  _renderOptions(): ReactNode {
    return (
      <>
        {this.props.above}
        {super._renderOptions()}
        {this.props.below}
      </>
    );
  }

  private slideTo(toValue: number, done?: () => void): void {
    const duration = this.props.animated ? SLIDE_MS : 0;
    const useNativeDriver = process.env.EXPO_OS !== 'web';
    Animated.timing(this.state.sheetAnim, { toValue, duration, useNativeDriver }).start(done);
  }

  render(): ReactNode {
    const { label, scrim, onShow, cancelButtonIndex } = this.props;
    const close = (): void => this.hide(cancelButtonIndex);
    const modal = super.render() as ReactElement<ModalProps>;
    return cloneElement(
      modal,
      { 'aria-label': label, statusBarTranslucent: true, navigationBarTranslucent: true, onShow },
      <KeyboardAvoidingView
        accessibilityViewIsModal
        behavior="padding"
        style={[StyleSheet.absoluteFill, scrim]}
        onAccessibilityEscape={close}
      >
        {withListProps(modal.props.children)}
      </KeyboardAvoidingView>,
    );
  }
}
