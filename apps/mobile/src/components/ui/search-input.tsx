import { MAX_QUERY_LENGTH } from '@spinetick/core';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_HEIGHT, RADIUS, SPACE } from '@/constants/theme';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Input } from './text-field';

interface SearchInputProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchInput({ query, onChange }: SearchInputProps): ReactNode {
  return (
    <View style={styles.container}>
      <Input
        label="Search"
        role="searchbox"
        placeholder="Series, publisher, character…"
        value={query}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, query !== '' && styles.clearableInput]}
      />
      <View style={styles.icon}>
        <Icon icon={Search} color="muted" size={18} />
      </View>
      {query !== '' && (
        <IconButton label="Clear" icon={X} onPress={() => onChange('')} style={styles.clear} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { paddingLeft: 40, borderRadius: RADIUS.full },
  clearableInput: { paddingRight: MIN_HEIGHT.control },
  icon: { position: 'absolute', left: SPACE.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
