import { useState } from 'react';
import { View } from 'react-native';
import { PLAYER } from '../../../constants/strings/player';
import { RADIUS, SPACE } from '../../../constants/theme';
import { useOpenScore } from '../../../context/PlayerProvider';
import { themedStyles } from '../../../hooks/themedStyles';
import { findMeasure, markedPlaces, type Place } from '../../../lib/reading/places';
import { turnedAwayTo, type Reader } from '../../../lib/reading/reader';
import type { Measure } from '../../../lib/score/schema';
import { Button } from '../../common/Button';
import { Tappable } from '../../common/Tappable';
import { Text } from '../../common/Text';
import { TextField } from '../../common/TextField';
import { OptionGroup } from './OptionRows';

function PlaceRow({ place: { kind, text, measure }, onPress }: { place: Place; onPress(): void }) {
  const styles = useStyles();
  return (
    <Tappable aria-label={PLAYER.place(text, measure.label)} onPress={onPress} style={styles.place}>
      <View style={styles.name}>
        <Text
          variant={kind === 'section' ? 'body' : kind === 'movement' ? 'title' : 'strong'}
          style={kind === 'rehearsal' && styles.boxed}
        >
          {text}
        </Text>
      </View>
      <Text variant="number" tone="muted">
        {PLAYER.measureShort(measure.label)}
      </Text>
    </Tappable>
  );
}

/** Goes to a measure by its printed number, or to a movement, section or rehearsal mark. */
export function GoTo({ reader, onDone }: { reader: Reader; onDone(): void }) {
  const { player, score } = useOpenScore();
  const [text, setText] = useState('');
  const [isUnknown, setIsUnknown] = useState(false);
  const places = markedPlaces(score.measures);
  const numbers = score.measures.map(({ label }) => Number(label)).filter(Number.isFinite);

  function goTo(measure: Measure | undefined) {
    if (!measure) return setIsUnknown(true);
    player.seekMeasure(measure.number);
    reader.showMusic();
    onDone();
  }
  function goToTyped() {
    const reading = reader.getState();
    goTo(findMeasure(score.measures, text, (turnedAwayTo(reading) ?? reading.current).fragment.measure.number));
  }

  return (
    <>
      <TextField
        label={PLAYER.measureNumber}
        placeholder={numbers.length > 0 ? PLAYER.between(Math.min(...numbers), Math.max(...numbers)) : undefined}
        error={isUnknown ? PLAYER.noSuchMeasure : undefined}
        inputMode="numeric"
        returnKeyType="go"
        submitBehavior="submit"
        autoFocus={places.length === 0}
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          setIsUnknown(false);
        }}
        onSubmitEditing={goToTyped}
        testID="go-to-measure"
      />
      <Button mode="contained" label={PLAYER.go} disabled={!text.trim()} onPress={goToTyped} testID="go" />
      {places.length > 0 && (
        <OptionGroup title={PLAYER.places}>
          {places.map((place, index) => (
            <PlaceRow key={index} place={place} onPress={() => goTo(place.measure)} />
          ))}
        </OptionGroup>
      )}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  place: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  name: { flex: 1, alignItems: 'flex-start' },
  boxed: {
    paddingHorizontal: SPACE.s,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colours.ink,
  },
}));
