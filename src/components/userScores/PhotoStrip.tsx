import { Image } from 'expo-image';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ADD_SCORE } from '../../constants/strings/userScores';
import { RADIUS, SPACE } from '../../constants/theme';
import type { PickedFile } from '../../lib/userScores/upload';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

export function PhotoStrip({ photos, onRemove }: { photos: PickedFile[]; onRemove(photo: PickedFile): void }) {
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.strip}>
      {photos.map((photo, index) => (
        <View key={photo.uri}>
          <Image source={photo.uri} cachePolicy="none" accessibilityLabel="" style={styles.photo} />
          <View style={styles.caption}>
            <Text variant="number">{index + 1}</Text>
            <IconButton once icon="close" label={ADD_SCORE.removePage(index + 1)} onPress={() => onRemove(photo)} />
          </View>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { gap: SPACE.s },
  photo: { width: 88, height: 120, borderRadius: RADIUS },
  caption: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingLeft: SPACE.s },
});
