import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import type { Account, Catalog } from '../../api/generated';
import { ScrollContent } from '../../components';
import { countCharacters } from '../../formatting/text';
import { useAppSelector, useIsOffline } from '../../store/hooks';
import { getSubjectAccent } from '../../theme';
import {
  getAllowedLength,
  getNotesLengthError,
  getTitleError,
} from './draftRules';
import { selectDraft } from './draftSlice';
import { GenerateFooter } from './GenerateFooter';
import { GenreGrid } from './GenreGrid';
import { LengthField } from './LengthField';
import { NotesField } from './NotesField';
import { TopicFields } from './TopicFields';
import { useNotesPreview } from './useNotesPreview';
import { useSongSubmission } from './useSongSubmission';

interface SongFormProps {
  account: Account;
  catalog: Catalog;
  hasFooter: boolean;
  onUseExample: () => void;
}

export function SongForm({
  account,
  catalog,
  hasFooter,
  onUseExample,
}: SongFormProps) {
  const draft = useAppSelector(selectDraft);
  const isOffline = useIsOffline();
  const scrollRef = useRef<ScrollView>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { submitSong, isSubmitting, error } = useSongSubmission(
    draft.idempotencyKey,
  );

  const { limits } = account;
  const { title, subject, notes, genre } = draft;
  const lengthOption = getAllowedLength(draft.lengthOption, limits);
  const characterCount = countCharacters(notes);
  const isLengthValid = getNotesLengthError(characterCount, limits) === null;
  const { preview, notesError } = useNotesPreview(
    { title, notes, genre, lengthOption },
    isLengthValid && !isOffline,
  );

  function generateSong() {
    if (subject && !getTitleError(title, catalog.maxTitleLength, true)) {
      setHasSubmitted(false);
      submitSong({ ...draft, subject, lengthOption });
    } else {
      setHasSubmitted(true);
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }

  return (
    <>
      <ScrollContent ref={scrollRef}>
        <TopicFields
          draft={draft}
          catalog={catalog}
          hasSubmitted={hasSubmitted}
        />
        <NotesField
          notes={notes}
          characterCount={characterCount}
          limits={limits}
          catalog={catalog}
          serverError={error ? null : notesError}
          onUseExample={onUseExample}
          onScrollRequest={y => scrollRef.current?.scrollTo({ y })}
        />
        <GenreGrid selectedGenre={genre} accent={getSubjectAccent(subject)} />
        <LengthField
          selectedLength={lengthOption}
          limits={limits}
          catalog={catalog}
          doAllFactsFit={
            preview !== undefined &&
            preview.coveredFactCount >= preview.factCount
          }
        />
      </ScrollContent>
      {hasFooter && (
        <GenerateFooter
          account={account}
          preview={preview}
          error={error}
          areNotesValid={isLengthValid}
          isBusy={isSubmitting}
          onGenerate={generateSong}
        />
      )}
    </>
  );
}
