import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

type PortalNodes = ReadonlyMap<string, ReactNode>;

const PortalContext = createContext<Dispatch<SetStateAction<PortalNodes>> | null>(null);

/**
 * Draws the portals of its descendants above them, in the order that they were mounted.
 * Portal content reads the contexts that surround the host, not those around the `Portal`.
 */
export function PortalHost({ children }: { children: ReactNode }) {
  const [nodes, setNodes] = useState<PortalNodes>(new Map());

  return (
    <PortalContext value={setNodes}>
      <View style={styles.content}>
        <View aria-hidden={nodes.size > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
        {Array.from(nodes, ([id, node], index) => (
          <View
            key={id}
            aria-hidden={index < nodes.size - 1}
            collapsable={false}
            style={styles.layer}
          >
            {node}
          </View>
        ))}
      </View>
    </PortalContext>
  );
}

export function Portal({ children }: { children: ReactNode }) {
  const id = useId();
  const setNodes = useContext(PortalContext);
  if (!setNodes) throw new Error('Portal must be rendered inside a PortalHost');

  // A layout effect reaches the host before paint, which keeps the caret of a controlled input.
  useLayoutEffect(() => {
    setNodes((nodes) => new Map(nodes).set(id, children));
  }, [children, id, setNodes]);

  useLayoutEffect(
    () => () => setNodes((nodes) => new Map([...nodes].filter(([nodeId]) => nodeId !== id))),
    [id, setNodes],
  );

  return null;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
