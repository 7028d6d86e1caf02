import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { useServices } from '../../services/services-context.ts';
import { useAccount } from '../../sync/account-context.ts';
import { saveFile } from '../../sync/files.ts';
import { ActionSheet } from '../../ui/overlays/action-sheet.tsx';
import { useAction } from '../../ui/use-action.ts';
import type { PhotoDestination } from './photo-destination.ts';
import { requestPhotos } from './photo-request.ts';

interface PhotoPickerOptions {
  /** Where the next launch puts the photos if the system ends the app before `onPick`. */
  destination: PhotoDestination;
  /** Called and awaited once for each photo, after it is stored on the phone and queued for upload. */
  onPick: (fileId: string) => unknown;
  /** How many photos the gallery lets the user select at once. */
  selectionLimit?: number;
}

export interface PhotoPicker {
  /** Opens the camera, asking for permission if needed. */
  takePhoto: () => void;
  pickFromGallery: () => void;
  /** Asks whether to use the camera or the gallery. */
  chooseSource: () => void;
  isBusy: boolean;
  /** The open sheet, which the caller must render. */
  sheet: ReactElement | null;
}

export function usePhotoPicker({ destination, onPick, selectionLimit = 1 }: PhotoPickerOptions): PhotoPicker {
  const { imagePicker } = useServices();
  const account = useAccount();
  const [sheetName, setSheetName] = useState<'source' | 'cameraDenied' | null>(null);

  const takePhoto = useAction(async () => {
    if ((await imagePicker.requestCameraPermission()) !== 'granted') return setSheetName('cameraDenied');
    const image = await requestPhotos(account, destination, () => imagePicker.takePhoto());
    if (image) await onPick(await saveFile(account, image));
  });
  const pickFromGallery = useAction(async () => {
    const images = await requestPhotos(account, destination, () => imagePicker.pickFromLibrary(selectionLimit));
    for (const image of images) await onPick(await saveFile(account, image));
  });
  const openSettings = useAction(() => Linking.openSettings());

  const galleryAction = { label: 'Choose from gallery', icon: Images, onPress: pickFromGallery.run };
  const sheetProps = {
    source: {
      title: 'Add a photo',
      actions: [{ label: 'Take a photo', icon: Camera, onPress: takePhoto.run }, galleryAction],
    },
    cameraDenied: {
      title: 'The camera is turned off',
      subtitle: 'Allow the camera in Settings, or use a photo you already have.',
      actions: [galleryAction, { label: 'Open Settings', icon: Settings, onPress: openSettings.run }],
    },
  };

  return {
    takePhoto: takePhoto.run,
    pickFromGallery: pickFromGallery.run,
    chooseSource: () => setSheetName('source'),
    isBusy: takePhoto.isRunning || pickFromGallery.isRunning,
    sheet: sheetName && <ActionSheet key={sheetName} {...sheetProps[sheetName]} onClose={() => setSheetName(null)} />,
  };
}
