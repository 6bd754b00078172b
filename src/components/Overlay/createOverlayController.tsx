import { Keyboard } from 'react-native';
import { ConfirmationDialog } from './ConfirmationDialog';
import { Menu } from './Menu';
import type {
  DialogOptions,
  Overlay,
  RenderLayer,
  ToastOptions,
} from './OverlayContext';

export interface Layer {
  id: number;
  kind: 'dialog' | 'menu';
  hasInput: boolean;
  render: RenderLayer;
  close: () => void;
}

export interface ToastEntry extends ToastOptions {
  id: number;
}

export function createOverlayController(
  onLayersChange: (layers: Layer[]) => void,
  onToast: (toast: ToastEntry) => void,
): Overlay {
  let layers: Layer[] = [];
  let nextId = 0;

  function setLayers(nextLayers: Layer[]) {
    layers = nextLayers;
    onLayersChange(layers);
  }

  function openLayer(
    kind: Layer['kind'],
    render: RenderLayer,
    { hasInput = false, onClose }: DialogOptions = {},
  ) {
    const layer = { id: nextId++, kind, hasInput, render, close };
    function close() {
      if (layers.includes(layer)) {
        setLayers(layers.filter(openedLayer => openedLayer !== layer));
        onClose?.();
      }
    }
    Keyboard.dismiss();
    setLayers([...layers, layer]);
    return close;
  }

  return {
    showToast: options => onToast({ ...options, id: nextId++ }),
    showDialog: (render, options) => openLayer('dialog', render, options),
    showMenu(options) {
      openLayer('menu', close => <Menu {...options} onClose={close} />);
    },
    requestConfirmation: options =>
      new Promise(resolve => {
        let isConfirmed = false;
        openLayer(
          'dialog',
          close => (
            <ConfirmationDialog
              {...options}
              onAnswer={answer => {
                isConfirmed = answer;
                close();
              }}
            />
          ),
          { onClose: () => resolve(isConfirmed) },
        );
      }),
    closeTopLayer() {
      layers[layers.length - 1]?.close();
    },
  };
}
