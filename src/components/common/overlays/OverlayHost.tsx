import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useMemo,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { OverlayLayer } from './OverlayLayer';

interface Layer {
  id: number;
  content: ReactNode;
  isClosing: boolean;
}

interface OverlayControls {
  /** Adds a layer on top, or replaces the content of the layer with this `id`. */
  showLayer(id: number, content: ReactNode): void;
  /** Animates the layer out with its last content, then removes it. */
  closeLayer(id: number): void;
}

export const OverlayControlsContext = createContext<OverlayControls | null>(null);

/** Draws overlays above `children` as plain views, because iOS cannot stack native modals. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [layers, setLayers] = useState<Layer[]>([]);

  const controls = useMemo<OverlayControls>(
    () => ({
      showLayer: (id, content) =>
        setLayers((current) =>
          current.some((layer) => layer.id === id)
            ? current.map((layer) => (layer.id === id ? { ...layer, content } : layer))
            : [...current, { id, content, isClosing: false }],
        ),
      closeLayer: (id) =>
        setLayers((current) =>
          current.map((layer) => (layer.id === id ? { ...layer, isClosing: true } : layer)),
        ),
    }),
    [],
  );

  const removeLayer = useCallback((id: number) => {
    setLayers((current) => current.filter((layer) => layer.id !== id));
  }, []);

  const topLayer = layers.filter((layer) => !layer.isClosing).at(-1);

  return (
    <OverlayControlsContext value={controls}>
      <View collapsable={false} aria-hidden={topLayer !== undefined} style={styles.content}>
        {children}
      </View>
      {layers.map((layer) => (
        <OverlayLayer
          key={layer.id}
          id={layer.id}
          isTop={layer === topLayer}
          isClosing={layer.isClosing}
          onClosed={removeLayer}
        >
          {layer.content}
        </OverlayLayer>
      ))}
    </OverlayControlsContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
