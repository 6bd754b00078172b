import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  createOverlayController,
  type Layer,
  type ToastEntry,
} from './createOverlayController';
import { OverlayContext, OverlayOpenContext } from './OverlayContext';
import { OverlayLayer } from './OverlayLayer';
import { useStyles } from './styles';
import { Toast } from './Toast';

interface OverlayProviderProps {
  children: ReactNode;
}

/** Draws dialogs, menus and toasts above `children`, in the same window. */
export function OverlayProvider({ children }: OverlayProviderProps) {
  const styles = useStyles();
  const [layers, setLayers] = useState<Layer[]>([]);
  const [toast, setToast] = useState<ToastEntry>();
  const [overlay] = useState(() =>
    createOverlayController(setLayers, setToast),
  );
  const handleToastClose = useCallback(() => setToast(undefined), []);
  const isOpen = layers.length > 0;

  return (
    <OverlayContext value={overlay}>
      <OverlayOpenContext value={isOpen}>
        <View style={styles.root}>
          <View aria-hidden={isOpen} collapsable={false} style={styles.root}>
            {children}
          </View>
          {layers.map((layer, index) => (
            <OverlayLayer
              key={layer.id}
              layer={layer}
              isCovered={index < layers.length - 1}
              onDismiss={overlay.closeTopLayer}
            />
          ))}
          {toast && (
            <Toast key={toast.id} {...toast} onClose={handleToastClose} />
          )}
        </View>
      </OverlayOpenContext>
    </OverlayContext>
  );
}
