import type { Star } from '@fsf/metaphysics';

/** `location` is a room ("your study") or a sector ("the south-east of your home"). */
type StarTip = (location: string) => string;

/** Six tips for each annual star. Each must suit any lived-in room, and involve no building work. */
// prettier-ignore
export const STAR_TIPS: Record<Star, readonly StarTip[]> = {
  1: [
    (location) => `Leave a note of your next step at work in ${location}. This year’s star 1, which looks after careers, is there.`,
    (location) => `Polish something made of glass in ${location}. Star 1 is there this year, and its Water likes a clear surface.`,
    (location) => `Keep your loose change in a metal dish in ${location}. Metal feeds the Water of this year’s star 1.`,
    (location) => `Walk through ${location} and move whatever you have to step around. This year’s star 1 is Water, and wants to flow.`,
    (location) => `Make your next call to an old colleague from ${location}. Star 1, which favours connections, is there this year.`,
    (location) => `Prop up a picture of a river or the sea in ${location}, to keep this year’s star 1 company.`,
  ],
  2: [
    (location) => `Move something brass or steel to ${location}. Metal draws off the heaviness of this year’s star 2.`,
    (location) => `Let fresh air reach ${location} for ten minutes. Star 2 is there this year, and it thrives on stuffiness.`,
    (location) => `Take one red thing out of ${location}. Red is Fire, which would only feed this year’s star 2.`,
    (location) => `Check ${location} for anything wilted or out of date. With star 2 there this year, freshness is the remedy.`,
    (location) => `Lay a white cloth or cushion in ${location}. White is Metal’s colour, and lightens this year’s star 2.`,
    (location) => `Lift the bags and piles off the floor in ${location}. This year’s star 2 is heavy enough without them.`,
  ],
  3: [
    (location) => `Put one red thing in ${location}. Its Fire burns off the quarrelsome Wood of this year’s star 3.`,
    (location) => `Turn the volume down in ${location}. Star 3 is there this year, and noise sets it off.`,
    (location) => `If a hard conversation is due, have it away from ${location}, where this year’s star 3 likes an argument.`,
    (location) => `Use a warm lamp instead of the ceiling light in ${location} tonight. Gentle Fire calms this year’s star 3.`,
    (location) => `Find what rattles, ticks or squeaks in ${location}, and quiet it. This year’s star 3 is easily irritated.`,
    (location) => `Stand a photograph of people laughing in ${location}, as an answer to this year’s short-tempered star 3.`,
  ],
  4: [
    (location) => `Leave the book you mean to read in ${location}. Star 4, the scholar’s star, is there this year.`,
    (location) => `Stand four green stems in ${location}. It is the old way to greet star 4, there this year.`,
    (location) => `Keep a pen and paper in ${location}. This year’s star 4 is said to bring ideas to that spot.`,
    (location) => `Leave an affectionate note in ${location}. Star 4 is there this year, and it favours letters and romance.`,
    (location) => `Put up one thing you are trying to learn in ${location}, where this year’s star 4 helps it stick.`,
    (location) => `Show something you made yourself in ${location}. This year’s star 4 is fond of handiwork.`,
  ],
  5: [
    (location) => `Put off any drilling or hammering in ${location}. Star 5 is there this year, and is best left asleep.`,
    (location) => `Set six coins in a dish in ${location}. Metal is the classic way to quiet this year’s star 5.`,
    (location) => `Move candles out of ${location}. Fire feeds star 5, which is spending the year there.`,
    (location) => `Switch off whatever hums on standby in ${location}. Stillness is all that this year’s star 5 asks.`,
    (location) => `Give your heaviest metal object a low, safe spot in ${location}, to weigh down this year’s star 5.`,
    (location) => `Keep the lights low in ${location} this evening. This year’s star 5 does little when little stirs it.`,
  ],
  6: [
    (location) => `Keep a reminder of someone who taught you in ${location}. Star 6, the star of mentors, is there this year.`,
    (location) => `Shine one metal thing in ${location}, even a door handle. This year’s star 6 is Metal, and likes to gleam.`,
    (location) => `Keep your plan for the week on view in ${location}. Star 6 is there this year, and lends a little authority.`,
    (location) => `Set a stone or a piece of pottery in ${location}. Earth feeds the Metal of this year’s star 6.`,
    (location) => `Straighten one shelf in ${location}. This year’s star 6 has a soldier’s love of order.`,
    (location) => `Put a clock that keeps good time in ${location}. Moving metal wakes this year’s star 6.`,
  ],
  7: [
    (location) => `Stand a glass of still water in ${location}. Water takes the edge off this year’s star 7.`,
    (location) => `Put away scissors and blades in ${location}. Star 7 is there this year, and is sharp enough already.`,
    (location) => `Try the latches in and around ${location}. With star 7 there this year, tradition says to keep things fastened.`,
    (location) => `Bring something dark blue into ${location}. It stands for Water, which softens this year’s star 7.`,
    (location) => `Don’t leave your wallet lying in ${location}. This year’s star 7 has a name for mislaying things.`,
    (location) => `Speak well of someone absent while you are in ${location}. It is the best reply to this year’s gossiping star 7.`,
  ],
  8: [
    (location) => `Start a coin jar in ${location}. Star 8, which favours slow and steady gain, is there this year.`,
    (location) => `Keep your bills and receipts together in ${location}, in the level-headed company of this year’s star 8.`,
    (location) => `Give a favourite stone or crystal a place in ${location}. This year’s star 8 is the mountain, and likes its own kind.`,
    (location) => `Linger in ${location} today. Star 8 is there this year, and a good star is woken by use.`,
    (location) => `Dust the lampshade or bulb in ${location}. Light is Fire, which feeds the Earth of this year’s star 8.`,
    (location) => `Fill a bowl with oranges in ${location}. They stand for gold, a courtesy to this year’s star 8.`,
  ],
  9: [
    (location) => `Switch on the lamp in ${location} before dusk. Star 9, the star of celebration, is there this year.`,
    (location) => `Move your healthiest plant to ${location}. Wood feeds the Fire of this year’s star 9.`,
    (location) => `Keep invitations and good news on show in ${location}, where this year’s star 9 can see them.`,
    (location) => `Play a song you love in ${location}. Star 9 is there this year, and it answers to liveliness.`,
    (location) => `Add a touch of purple or red to ${location}. Those are the colours of this year’s star 9.`,
    (location) => `Move whatever blocks the light in ${location}. This year’s star 9 does its best work in a bright spot.`,
  ],
};
