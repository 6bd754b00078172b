import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Pill } from '../../components/Pill/Pill';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import type { Category } from '../../domain/category';
import { useStyles } from './styles';

const MAX_VISIBLE_COUNT = 12;

interface NewCategoriesProps {
  categories: readonly Category[];
}

export function NewCategories({ categories }: NewCategoriesProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const hiddenCount = categories.length - MAX_VISIBLE_COUNT;
  return (
    <>
      <SectionHeader title={t('transfer.review.newCategories')} />
      <View style={styles.tags}>
        {categories.slice(0, MAX_VISIBLE_COUNT).map(category => (
          <Pill
            key={category.id}
            size="small"
            isTruncated
            label={category.name}
            dotColor={category.colorHex}
          />
        ))}
        {hiddenCount > 0 && (
          <AppText variant="caption" tone="secondary">
            {t('transfer.review.moreCategories', { count: hiddenCount })}
          </AppText>
        )}
      </View>
    </>
  );
}
