import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { HelpCategory } from '../api/generated';
import type { AgeAnswer } from '../features/auth/age';
import type { DraftFields } from '../features/newSong/draftSlice';

export type HomeTab = 'library' | 'playlists' | 'quiz';

export type RootStackParamList = {
  Welcome: undefined;
  AgeRefusal: undefined;
  SignInEmail: { ageAnswer: AgeAnswer };
  SignInCode: { ageAnswer: AgeAnswer; email: string };

  Home: { tab?: HomeTab } | undefined;
  NewSong:
    | {
        prefill?: Partial<DraftFields>;
        replacesSongId?: string;
        /** Explains why `prefill` has no notes. */
        areNotesPurged?: boolean;
      }
    | undefined;
  Generating: { songId: string };
  Player: undefined;
  Playlist: { playlistId: string };
  Downloads: undefined;
  SharedSong: { token: string };
  Report: { songId: string } | { shareToken: string };
  Help: { category?: HelpCategory; songId?: string } | undefined;
  Settings: undefined;
  Privacy: undefined;
  Licences: undefined;
  Stems: { songId: string };
  Plans: undefined;
  Quiz: { songId?: string; playlistId?: string } | undefined;
  Sources: { songId: string; lineIndex?: number };
};

export type RouteName = keyof RootStackParamList;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
export type AppNavigation = NativeStackNavigationProp<RootStackParamList>;
