export { RoomReadingScreen as default } from '../../../features/photo-readings/room/room-reading-screen';
