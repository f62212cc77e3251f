import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { sounds } from '../sounds';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

let players;

beforeEach(() => {
  let mode;
  players = [];
  setAudioModeAsync.mockImplementation(async (next) => void (mode = await next));
  createAudioPlayer.mockImplementation(() => {
    const player = {
      state: 'loaded',
      addListener: (_, listener) => (player.finish = () => listener({ didJustFinish: true })),
      play: () => Object.assign(player, { state: 'playing', mode }),
      pause: () => {},
      remove: () => {},
      release: () => (player.state = 'released'),
    };
    players.push(player);
    return player;
  });
});

const states = () => players.map(({ state }) => state);

test('sounds mix with the user’s music, and only a preview plays in silent mode', async () => {
  await sounds.play('chime', 'preview');
  await sounds.play('chime', 'reminder');
  expect(players.map(({ mode }) => mode)).toMatchObject([
    { interruptionMode: 'mixWithOthers', playsInSilentMode: true },
    { interruptionMode: 'mixWithOthers', playsInSilentMode: false },
  ]);
});

test('of two quick previews only the last plays, and it is released when it ends', async () => {
  await Promise.all([sounds.play('harp', 'preview'), sounds.play('bowl', 'preview')]);
  expect(states()).toEqual(['released', 'playing']);
  players[1].finish();
  expect(states()).toEqual(['released', 'released']);
});

test('a sound that is stopped before it begins never plays', async () => {
  const playing = sounds.play('harp', 'preview');
  sounds.stop();
  await playing;
  expect(states()).toEqual(['released']);
});
