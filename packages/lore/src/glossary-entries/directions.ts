export const DIRECTION_ENTRIES = {
  kua: {
    title: 'Kua number',
    characters: '命卦',
    text: 'A number from 1 to 9, worked out from your Chinese birth year and gender. It ties you to one of the eight trigrams, and sorts the eight compass directions into four that support you and four that do not. Five has no trigram, so it becomes 2 for men and 8 for women.',
  },
  kuaGroup: {
    title: 'Kua group',
    text: 'The two families of Kua numbers. The East group (1, 3, 4 and 9) is at ease with north, south, east and south-east. The West group (2, 6, 7 and 8) has the other four directions. About half of all couples have one of each.',
  },
  eightMansions: {
    title: 'Eight Mansions',
    characters: '八宅',
    text: 'The school of feng shui that matches people to directions. From your Kua number it names each of the eight directions for what it brings. You use a direction by facing it at a desk, or by pointing the top of your head towards it in bed.',
  },
  shengQi: {
    title: 'Sheng Qi',
    characters: '生气',
    text: '“Living breath”, the best of your four good directions. It is linked with vitality, ambition and growth, and is the first choice for the way you face at work and for a front door.',
  },
  tianYi: {
    title: 'Tian Yi',
    characters: '天医',
    text: '“Heavenly doctor”, your second-best direction. Tradition links it with rest and with help from others, and favours it for the head of the bed. Despite the name, it is no substitute for medical care.',
  },
  yanNian: {
    title: 'Yan Nian',
    characters: '延年',
    text: '“Lengthened years”, your third good direction. It is linked with lasting bonds, and is chosen for a shared bed or for your seat at the family table.',
  },
  fuWei: {
    title: 'Fu Wei',
    characters: '伏位',
    text: '“Resting place”, the gentlest of your four good directions and the home of your own trigram. It is linked with calm and clear thought, and suits study, meditation and sleep.',
  },
  huoHai: {
    title: 'Huo Hai',
    characters: '祸害',
    text: 'The mildest of your four directions to avoid, linked with small mishaps and delays. If a room offers none of your good directions, this is the one to settle for.',
  },
  wuGui: {
    title: 'Wu Gui',
    characters: '五鬼',
    text: '“Five ghosts”, a direction to avoid that is linked with quarrels and restlessness. The name is only a figure of speech. That side of a home does well for storage or anything that you pass quickly.',
  },
  liuSha: {
    title: 'Liu Sha',
    characters: '六煞',
    text: 'A direction to avoid that is linked with setbacks and tangled affairs. Tradition is happy to put a bathroom or a utility room there, and turns desks and beds another way.',
  },
  jueMing: {
    title: 'Jue Ming',
    characters: '绝命',
    text: 'The least helpful of your eight directions, linked with feeling drained. It matters only where you stay for hours, so turn a bed or a desk away from it if the room allows. Walking or travelling that way is of no concern.',
  },
  facing: {
    title: 'Facing',
    characters: '向',
    text: 'The compass direction that a home looks towards, measured from inside looking out. For a house it is usually the front. For a flat, schools differ between the block’s street side, the flat’s own door and its main window.',
  },
  sitting: {
    title: 'Sitting',
    characters: '坐',
    text: 'The direction at a home’s back, exactly opposite its facing. A home that faces south sits north. This side is best quiet and solid, like the back of a chair.',
  },
  twentyFourMountains: {
    title: '24 mountains',
    characters: '二十四山',
    text: 'The compass divided into 24 slices of 15°, three to each of the eight directions. They have nothing to do with real hills. The slice that a home faces decides its flying-star chart.',
  },
  luopan: {
    title: 'Luopan',
    characters: '罗盘',
    text: 'The feng shui compass: a magnetic needle set in rings of characters, of which the 24 mountains matter most. Like any compass it is pulled by steel and wiring, so practitioners take several readings.',
  },
};
