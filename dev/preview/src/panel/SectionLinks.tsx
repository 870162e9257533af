import type { ReactElement } from 'react';

const SECTION_LABELS = {
  device: 'Device',
  notifications: 'Notifications',
  audio: 'Audio',
  location: 'Location',
  'desk-phone': 'Desk phone',
  alexa: 'Alexa',
  links: 'QR and links',
  stories: 'Stories',
};

/** Stays above the panel, which is several windows high. Each key is the id of a section. */
export function SectionLinks(): ReactElement {
  return (
    <nav className="section-links" aria-label="Panel sections">
      {Object.entries(SECTION_LABELS).map(([sectionId, label]) => (
        <a key={sectionId} href={`#${sectionId}`}>
          {label}
        </a>
      ))}
    </nav>
  );
}
