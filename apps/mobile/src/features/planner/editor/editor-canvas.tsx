import type { FloorPlan } from '@fsf/metaphysics/home';
import { findPlanProblems } from '@fsf/metaphysics/home/advice';
import { findItem } from '@fsf/metaphysics/home/editing';
import { useImperativeHandle, useMemo, useState, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { Size } from '../../../ui/floor-plan/viewport';
import { Stack } from '../../../ui/stack';
import { GUTTER } from '../../../ui/theme';
import { useHomePlan } from '../home-plan';
import { EditorDrawing } from './editor-drawing';
import { EditorStatus } from './editor-status';
import { GestureSurface } from './gesture-surface';
import { useViewport } from './use-viewport';

export type EditorCanvasHandle = Pick<ReturnType<typeof useViewport>, 'zoomBy' | 'fitPlan'>;

type Props = {
  ref: Ref<EditorCanvasHandle>;
  selectedId: string | undefined;
  onSelect: (itemId: string | undefined) => void;
  onEdit: (plan: FloorPlan) => void;
};

/** Holds the viewport and the draft of a drag, so that a gesture renders nothing outside it. */
export function EditorCanvas({ ref, selectedId, onSelect, onEdit }: Props) {
  const { plan, analysis } = useHomePlan();
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [draft, setDraft] = useState<FloorPlan>();
  const { viewport, setViewport, zoomBy, fitPlan } = useViewport(plan.rooms, size);
  const savedProblems = useMemo(() => findPlanProblems(analysis), [analysis]);
  const problems = draft ? [] : savedProblems;
  useImperativeHandle(ref, () => ({ zoomBy, fitPlan }));

  return (
    <Stack flex>
      <EditorStatus
        item={findItem(draft ?? plan, selectedId)}
        problems={problems}
        onSelect={onSelect}
      />
      <GestureHandlerRootView
        style={styles.canvas}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        {size.width > 0 && (
          <EditorDrawing
            plan={plan}
            draft={draft}
            selectedId={selectedId}
            problems={problems}
            viewport={viewport}
            size={size}
          />
        )}
        <GestureSurface
          plan={plan}
          viewport={viewport}
          selectedId={selectedId}
          onSelect={onSelect}
          onPreview={setDraft}
          onEdit={onEdit}
          onViewportChange={setViewport}
        />
      </GestureHandlerRootView>
    </Stack>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, marginHorizontal: -GUTTER, overflow: 'hidden' },
});
