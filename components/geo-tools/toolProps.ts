export interface GeoToolProps {
  /** Scrolls the screen to a layout offset of one of the tool's top-level views. */
  scrollToOffset: (offset: number) => void;
}
