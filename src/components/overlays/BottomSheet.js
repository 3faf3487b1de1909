import BaseModal from './BaseModal';
import SheetSurface from './SheetSurface';

/** A dialog that belongs to the sheet goes among `children` and is presented over it. */
const BottomSheet = ({ isVisible, onClose, onHidden, title, ...surfaceProps }) => (
  <BaseModal
    isVisible={isVisible}
    placement="bottom"
    label={title}
    onClose={onClose}
    onHidden={onHidden}
  >
    <SheetSurface title={title} onClose={onClose} {...surfaceProps} />
  </BaseModal>
);

export default BottomSheet;
