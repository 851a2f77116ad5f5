import type { FloorPlan } from '@fsf/metaphysics/home';
import { findPlanProblems, type PlanProblem } from '@fsf/metaphysics/home/advice';
import { findItem } from '@fsf/metaphysics/home/editing';
import { useDeferredValue, useImperativeHandle, useMemo, useState, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { FigureGroup } from '../../../ui/floor-plan/figure-group';
import type { Size } from '../../../ui/floor-plan/viewport';
import { Stack } from '../../../ui/stack';
import { GUTTER, useTheme } from '../../../ui/theme';
import { useHomePlan } from '../home-plan';
import { drawSelection } from './draw-editor';
import { EditorDrawing } from './editor-drawing';
import { EditorLayer } from './editor-layer';
import { EditorStatus } from './editor-status';
import { GestureSurface } from './gesture-surface';
import { useViewport } from './use-viewport';

const NO_PROBLEMS: PlanProblem[] = [];

export type EditorCanvasHandle = Pick<
  ReturnType<typeof useViewport>,
  'zoomBy' | 'fitPlan' | 'revealArea'
>;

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
  const { viewport, setViewport, zoomBy, fitPlan, revealArea } = useViewport(plan.rooms, size);
  const savedProblems = useMemo(() => findPlanProblems(analysis), [analysis]);
  // The selection follows the finger at once. The rest follows in the time that a frame has left.
  const deferredDraft = useDeferredValue(draft);
  const drawnDraft = draft && deferredDraft;
  const problems = drawnDraft ? NO_PROBLEMS : savedProblems;
  const selectedItem = findItem(draft ?? plan, selectedId);
  const statusItem = useMemo(
    () => findItem(drawnDraft ?? plan, selectedId),
    [drawnDraft, plan, selectedId],
  );
  const drawingStyle = { colors: useTheme().colors, pointSize: viewport.pointSize };
  useImperativeHandle(ref, () => ({ zoomBy, fitPlan, revealArea }));

  return (
    <Stack flex>
      <EditorStatus item={statusItem} problems={problems} onSelect={onSelect} />
      <GestureHandlerRootView
        style={styles.canvas}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        {size.width > 0 && (
          <EditorDrawing
            plan={plan}
            draft={drawnDraft}
            selectedId={selectedId}
            problems={problems}
            viewport={viewport}
            size={size}
          />
        )}
        {size.width > 0 && selectedItem && (
          <EditorLayer viewport={viewport} size={size}>
            <FigureGroup figures={drawSelection(draft ?? plan, selectedItem, drawingStyle)} />
          </EditorLayer>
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
