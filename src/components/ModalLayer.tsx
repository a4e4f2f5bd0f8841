import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import { useTheme } from 'styled-components/native';
import { DURATION_MS } from '@/theme/motion';

/** `onModalHide` fires before iOS has dismissed the modal, and until then it presents no other. */
const NATIVE_DISMISSAL_MS = 50;

const NO_ANIMATION = { from: { opacity: 1 }, to: { opacity: 1 } };

const styles = StyleSheet.create({
    modal: { margin: 0 },
    fill: { flex: 1 },
    content: { flex: 1, pointerEvents: 'box-none' },
});

export interface ModalControlProps {
    isVisible: boolean;
    /** The user asked to close: Android Back, the scrim, a drag or a button. */
    onClose(): void;
    /** The modal has left the screen, so another modal or screen can open. */
    onClosed?(): void;
}

interface ModalLayerProps extends ModalControlProps {
    /** False when the content animates itself. */
    hasFade: boolean;
    children: ReactNode;
}

/** The scrim and native modal under `Sheet` and `Dialog`. It renders nothing while closed. */
export function ModalLayer({
    isVisible,
    onClose,
    onClosed,
    hasFade,
    children,
}: ModalLayerProps): ReactNode {
    const { colors } = useTheme();
    const { width, height } = useWindowDimensions();
    const [isMounted, setIsMounted] = useState(isVisible);

    if (isVisible && !isMounted) {
        setIsMounted(true);
    }
    if (!isMounted) {
        return null;
    }

    function handleHide(): void {
        setIsMounted(false);
        if (onClosed) {
            setTimeout(onClosed, NATIVE_DISMISSAL_MS);
        }
    }

    return (
        <Modal
            isVisible={isVisible}
            statusBarTranslucent
            deviceWidth={width}
            deviceHeight={height}
            backdropColor={colors.scrim}
            backdropOpacity={1}
            animationIn={hasFade ? 'fadeIn' : NO_ANIMATION}
            animationOut={hasFade ? 'fadeOut' : NO_ANIMATION}
            animationInTiming={DURATION_MS.reducedMotion}
            animationOutTiming={DURATION_MS.fade}
            backdropTransitionInTiming={DURATION_MS.fade}
            backdropTransitionOutTiming={DURATION_MS.fade}
            onBackButtonPress={onClose}
            onModalHide={handleHide}
            style={styles.modal}
        >
            {/* An Android modal is a separate window, outside the app's gesture root. */}
            <GestureHandlerRootView style={styles.fill}>
                <Pressable
                    aria-hidden
                    focusable={false}
                    onPress={() => onClose()}
                    style={StyleSheet.absoluteFill}
                />
                <KeyboardAvoidingView
                    behavior="padding"
                    style={styles.content}
                    onAccessibilityEscape={onClose}
                >
                    {children}
                </KeyboardAvoidingView>
            </GestureHandlerRootView>
        </Modal>
    );
}
