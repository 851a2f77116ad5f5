import { clamp } from '@fsf/metaphysics';
import { getCenter, type FloorPlan } from '@fsf/metaphysics/home';
import {
  findItem,
  getItemRect,
  getItemRoom,
  getNextItemId,
  removeItem,
} from '@fsf/metaphysics/home/editing';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../ui/button';
import { useFontScale } from '../../../ui/font-scale';
import { IconButton } from '../../../ui/icon-button';
import { RedoIcon, UndoIcon } from '../../../ui/icons';
import { NavBar } from '../../../ui/nav-bar';
import { Screen } from '../../../ui/screen';
import { Sheet } from '../../../ui/sheet';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';
import { useGoBack } from '../../../ui/use-go-back';
import { useHomePlan } from '../home-plan';
import { SaveFailureNotice } from '../save-failure-notice';
import { AddRoomPanel, AddToRoomPanel } from './add-panels';
import { EditorCanvas, type EditorCanvasHandle } from './editor-canvas';
import { Inspector } from './inspector';
import { SelectPanel } from './select-panel';
import { ROOM_TOOL, Toolbar, type Tool } from './toolbar';
import { useUndoHistory } from './use-undo-history';
import { useSwipeBackLock } from './use-swipe-back-lock';
import { ViewPanel } from './view-panel';

/** The dock is as high without a selection as with one, so selecting never resizes the canvas. */
const INSPECTOR_HEIGHT = 144;
const MAX_INSPECTOR_HEIGHT = 216;

export function EditorScreen() {
  const { homeId, plan } = useHomePlan();
  const { applyEdit, undo, redo } = useUndoHistory();
  const inspectorHeight = clamp(
    INSPECTOR_HEIGHT * useFontScale(),
    INSPECTOR_HEIGHT,
    MAX_INSPECTOR_HEIGHT,
  );
  const goBack = useGoBack(`/planner/${homeId}`);
  const canvasRef = useRef<EditorCanvasHandle>(null);
  const [selectedId, setSelectedId] = useState<string>();
  const [tool, setTool] = useState<Tool>();
  const item = findItem(plan, selectedId);
  useSwipeBackLock();

  function selectFromSheet(itemId: string, latestPlan = plan) {
    const selectedItem = findItem(latestPlan, itemId);
    if (selectedItem) canvasRef.current?.revealArea(getItemRect(latestPlan, selectedItem));
    setSelectedId(itemId);
    setTool(undefined);
  }

  function addItem(editedPlan: FloorPlan) {
    applyEdit(editedPlan);
    selectFromSheet(getNextItemId(plan), editedPlan);
  }

  function renderNextStep() {
    if (plan.rooms.length === 0) {
      return <Button label="Add the first room" onPress={() => setTool(ROOM_TOOL)} />;
    }
    return (
      <>
        <Text color="secondary" align="center">
          Select a room, a door or some furniture to move, turn or resize it with buttons.
        </Text>
        <Button label="See where things go" onPress={goBack} />
      </>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <NavBar
          title="Edit plan"
          onBack={goBack}
          right={
            <>
              <IconButton
                icon={UndoIcon}
                label="Undo"
                isDisabled={!undo}
                onPress={() => undo?.()}
              />
              <IconButton
                icon={RedoIcon}
                label="Redo"
                isDisabled={!redo}
                onPress={() => redo?.()}
              />
            </>
          }
        />
      }
      dockFooter={<Toolbar onOpen={setTool} />}
      dock={
        <Stack gap="md" justify="center" style={[styles.inspector, { minHeight: inspectorHeight }]}>
          {item && selectedId ? (
            <Inspector
              item={item}
              onEdit={applyEdit}
              onRemove={() => applyEdit(removeItem(plan, selectedId))}
            />
          ) : (
            renderNextStep()
          )}
        </Stack>
      }
    >
      <SaveFailureNotice />
      <EditorCanvas
        ref={canvasRef}
        selectedId={selectedId}
        onSelect={setSelectedId}
        onEdit={applyEdit}
      />
      {tool && (
        <Sheet isOpen title={tool.title} onClose={() => setTool(undefined)}>
          {tool.id === 'room' && <AddRoomPanel onAdd={addItem} />}
          {(tool.id === 'openings' || tool.id === 'furniture') && (
            <AddToRoomPanel
              list={tool.id}
              initialRoomId={item && getItemRoom(plan, item).id}
              onAdd={addItem}
            />
          )}
          {tool.id === 'select' && (
            <SelectPanel selectedId={selectedId} onSelect={selectFromSheet} />
          )}
          {tool.id === 'view' && (
            <ViewPanel
              onZoom={(scale) =>
                canvasRef.current?.zoomBy(scale, item && getCenter(getItemRect(plan, item)))
              }
              onFit={() => canvasRef.current?.fitPlan()}
              onEdit={applyEdit}
            />
          )}
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  inspector: { marginTop: -SPACING.md },
});
