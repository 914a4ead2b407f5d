import { readFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';

/** Attribute values by name, without the `android:` or `tools:` prefix. */
type Attributes = Partial<Record<string, string>>;

interface Permission {
  name: string;
  node?: string;
  maxSdkVersion?: string;
  usesPermissionFlags?: string;
}

interface Activity {
  name: string;
  screenOrientation?: string;
  targetActivity?: string;
  'intent-filter': { action: Attributes }[];
}

interface Manifest {
  'uses-permission': Permission[];
  'uses-permission-sdk-23': Permission[];
  application: {
    allowBackup?: string;
    dataExtractionRules?: string;
    activity: Activity;
    'activity-alias'?: Activity;
    service?: Attributes[];
  };
}

interface DataExtractionRules {
  'cloud-backup': { exclude: Attributes[] };
  'device-transfer': { include: Attributes[] };
}

const ARRAY_TAGS = [
  'uses-permission',
  'uses-permission-sdk-23',
  'intent-filter',
  'service',
  'exclude',
  'include',
];

function readXml(path: string): Record<string, unknown> {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (tagName) => ARRAY_TAGS.includes(tagName),
  });
  return parser.parse(readFileSync(path, 'utf8')) as Record<string, unknown>;
}

export function readManifest(path: string): Manifest {
  return readXml(path).manifest as Manifest;
}

export function readDataExtractionRules(path: string): DataExtractionRules {
  return readXml(path)['data-extraction-rules'] as DataExtractionRules;
}

/** Returns the sorted short names that `manifests` declare and that none of them removes. */
export function listPermissions(...manifests: Manifest[]): string[] {
  const permissions = manifests.flatMap((manifest) => manifest['uses-permission']);
  const removedNames = permissions.filter(({ node }) => node === 'remove').map(({ name }) => name);
  return permissions
    .filter(({ name }) => !removedNames.includes(name))
    .map(({ name }) => name.replace('android.permission.', ''))
    .sort();
}
