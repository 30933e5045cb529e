export interface VideoViewProps {
  html: string;
}
