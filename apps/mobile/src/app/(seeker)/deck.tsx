export { DeckScreen as default } from '../../features/oracle/deck-screen';
