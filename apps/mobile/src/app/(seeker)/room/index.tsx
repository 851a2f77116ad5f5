export { RoomCaptureScreen as default } from '../../../features/photo-readings/room/room-capture-screen';
