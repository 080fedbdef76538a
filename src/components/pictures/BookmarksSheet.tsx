import { useState } from 'react';
import { View } from 'react-native';
import { MAX_NAME_LENGTH } from '../../constants/library';
import { PICTURES } from '../../constants/strings/pictures';
import { useLibrary } from '../../context/LibraryProvider';
import type { PictureReading } from '../../hooks/pictures/usePictureReading';
import { nameFault } from '../../lib/library/names';
import type { Line } from '../../lib/pictures/lines';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { TextField } from '../common/TextField';
import { lineName } from './lineName';
import { PlaceRow } from './PlaceRow';

/** Lists the bookmarks, and adds one at `line`. A name that was typed is saved on closing too. */
export function BookmarksSheet({ reading, line, onClose }: { reading: PictureReading; line: Line; onClose(): void }) {
  const library = useLibrary();
  const { bookmarks, lines } = reading;
  const [name, setName] = useState('');
  const fault = nameFault(name);
  const isMarked = bookmarks.all.some((bookmark) => bookmark.line === line);

  function add() {
    if (fault === 'tooLong' || (fault && isMarked)) return;
    bookmarks.set(line, fault ? undefined : name);
    setName('');
  }
  function close() {
    if (!fault) add();
    onClose();
  }

  return (
    <BottomSheet title={PICTURES.bookmarks} onClose={close} doneTestID="bookmarks-done">
      {bookmarks.all.length > 0 && (
        <View>
          {bookmarks.all.map(({ id, name: given, line: marked }) => (
            <PlaceRow
              key={id}
              label={given ?? lineName(lines, marked)}
              hint={given && lineName(lines, marked)}
              onPress={() => {
                close();
                reading.goTo(marked);
              }}
              onRemove={() => library.remove('bookmark', id)}
              testID="bookmark"
            />
          ))}
        </View>
      )}
      <TextField
        label={PICTURES.bookmarkName}
        placeholder={lineName(lines, line)}
        error={fault === 'tooLong' ? PICTURES.tooLong(MAX_NAME_LENGTH) : undefined}
        returnKeyType="done"
        value={name}
        onChangeText={setName}
        onSubmitEditing={add}
        testID="bookmark-name"
      />
      <Button
        once
        mode="contained"
        icon="bookmark-plus-outline"
        label={isMarked ? PICTURES.renameBookmark : PICTURES.addBookmark}
        disabled={isMarked && fault === 'empty'}
        onPress={add}
        testID="add-bookmark"
      />
    </BottomSheet>
  );
}
