import { useEffect, useReducer } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, View } from 'react-native';
import { TextScaleLimit } from '../../components/AppText/TextScaleLimit';
import { Banner } from '../../components/Banner/Banner';
import { RevealViewContext } from '../../components/FieldFrame/ExpandedArea';
import { Pill } from '../../components/Pill/Pill';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen/ScrollScreen';
import { StagingCountContext } from '../../hooks/useFileStaging';
import { useMenuCommand } from '../../hooks/useMenuCommand';
import type { ScreenProps } from '../../navigation/routes';
import { useTheme } from '../../styles/ThemeContext';
import { AttachmentsSection } from './AttachmentsSection';
import { CustomFieldsSection } from './CustomFieldsSection';
import { KeysSection } from './KeysSection';
import { NotesSection } from './NotesSection';
import { ProductSection } from './ProductSection';
import { PurchaseSection } from './PurchaseSection';
import { RegistrationSection } from './RegistrationSection';
import { useStyles } from './styles';
import { UpdatesSection } from './UpdatesSection';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { InvalidViewsContext, useErrorScroll } from './useErrorScroll';
import { useLicenseForm } from './useLicenseForm';
import { useLicenseSave } from './useLicenseSave';
import { useRevealView } from './useRevealView';

export function Editor({ navigation, route }: ScreenProps<'Editor'>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { form, baseline, isNew } = useLicenseForm(route.params?.licenseId);
  const { isDirty, isSubmitting, submitCount } = form.formState;
  const { isSaved, saveError, saveEdit } = useLicenseSave(baseline, isNew);
  const { invalidViews, scrollRef, contentRef } = useErrorScroll(submitCount);
  const revealView = useRevealView(scrollRef, contentRef);
  const shouldFocusKey = route.params?.shouldFocusKey;
  const [stagingCount, addToStagingCount] = useReducer(
    (count: number, increment: number) => count + increment,
    0,
  );
  const isStaging = stagingCount > 0;
  const canSave = !isStaging && !isSubmitting && !isSaved;

  function handleSave() {
    Keyboard.dismiss();
    form.handleSubmit(saveEdit)();
  }

  useMenuCommand('save', handleSave, canSave);
  useMenuCommand('cancel', navigation.goBack);
  useDiscardConfirmation((isDirty || isStaging) && !isSaved);

  useEffect(() => {
    if (shouldFocusKey) {
      form.setFocus('keys.0.keyValue');
    }
  }, [form, shouldFocusKey]);

  // Navigating in an effect lets the discard confirmation turn off first.
  useEffect(() => {
    if (isSaved && isNew) {
      navigation.replace('Detail', { licenseId: baseline.id });
    } else if (isSaved) {
      navigation.goBack();
    }
  }, [baseline.id, isNew, isSaved, navigation]);

  const header = (
    <>
      <ScreenHeader
        title={t(isNew ? 'editor.newTitle' : 'editor.editTitle')}
        onCancel={navigation.goBack}
        actions={
          <>
            {isStaging && <ActivityIndicator color={colors.secondaryText} />}
            <Pill
              label={t('common.save')}
              variant="primary"
              isDisabled={!canSave}
              onPress={handleSave}
            />
          </>
        }
      />
      {saveError && (
        <View style={styles.saveError}>
          <TextScaleLimit>
            <Banner tone="danger" message={saveError} />
          </TextScaleLimit>
        </View>
      )}
    </>
  );

  return (
    <FormProvider {...form}>
      <InvalidViewsContext value={invalidViews}>
        <StagingCountContext value={addToStagingCount}>
          <RevealViewContext value={revealView}>
            <ScrollScreen
              hasSortableList
              header={header}
              scrollRef={scrollRef}
              contentRef={contentRef}
              // An entry must keep its index until its file has been copied.
              contentStyle={[styles.content, isStaging && styles.inert]}>
              <ProductSection shouldFocusName={isNew} />
              <KeysSection />
              <UpdatesSection />
              <PurchaseSection />
              <RegistrationSection />
              <CustomFieldsSection />
              <AttachmentsSection />
              <NotesSection />
            </ScrollScreen>
          </RevealViewContext>
        </StagingCountContext>
      </InvalidViewsContext>
    </FormProvider>
  );
}
