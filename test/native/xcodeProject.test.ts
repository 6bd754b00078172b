import { parse } from '@bacons/xcode/json';
import plist from '@expo/plist';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { fonts } from '../../src/styles/typography';

interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  fileRef?: string;
  files?: string[];
  children?: string[];
  buildSettings?: Record<string, unknown>;
}

const IOS_DIRECTORY = path.join(__dirname, '../../ios');
const LANGUAGES = 'da de en es fr it nb nl pt ru sv tr zh-Hans'.split(' ');

function readText(relativePath: string): string {
  return readFileSync(path.join(IOS_DIRECTORY, relativePath), 'utf8');
}

function readPlist(fileName: string) {
  return plist.parse(readText(`Keyfolio/${fileName}`));
}

function findMissingPaths(relativePaths: string[]): string[] {
  return relativePaths.filter(
    relativePath => !existsSync(path.join(IOS_DIRECTORY, relativePath)),
  );
}

const projectText = readText('Keyfolio.xcodeproj/project.pbxproj');
const objects = parse(projectText).objects as Record<string, ProjectObject>;
const info = readPlist('Info.plist');

function findObjects(isa: string): ProjectObject[] {
  return Object.values(objects).filter(object => object.isa === isa);
}

function listBuildPhaseFiles(isa: string) {
  return findObjects(isa)
    .flatMap(phase => phase.files ?? [])
    .map(id => objects[objects[id]!.fileRef!]!.name);
}

describe('project.pbxproj', () => {
  const targetSettings = findObjects('XCBuildConfiguration')
    .map(configuration => configuration.buildSettings!)
    .filter(settings => 'INFOPLIST_FILE' in settings);

  test('defines each object id that it refers to', () => {
    const ids = projectText.match(/\b[0-9A-F]{24}\b/g)!;

    expect(ids.filter(id => !(id in objects))).toEqual([]);
  });

  test('refers only to existing files, apart from generated ones', () => {
    const paths = findObjects('PBXFileReference')
      .filter(file => file.sourceTree === '<group>')
      .map(file => file.path!)
      .filter(filePath => !/^(Target Support Files|Pods)\//.test(filePath));

    expect(paths).toContain('Keyfolio/Info.plist');
    expect(findMissingPaths(paths)).toEqual([]);
  });

  test('compiles each Swift file of the app', () => {
    const swiftFiles = readdirSync(path.join(IOS_DIRECTORY, 'Keyfolio')).filter(
      name => name.endsWith('.swift'),
    );

    expect(listBuildPhaseFiles('PBXSourcesBuildPhase')).toEqual(
      expect.arrayContaining(swiftFiles),
    );
  });

  test('copies the resources that Info.plist relies on', () => {
    expect(listBuildPhaseFiles('PBXResourcesBuildPhase')).toEqual(
      expect.arrayContaining([
        ...info.UIAppFonts,
        `${info.UILaunchStoryboardName}.storyboard`,
        'Images.xcassets',
        'InfoPlist.strings',
        'PrivacyInfo.xcprivacy',
      ]),
    );
  });

  test('builds for iPhone, iPad and Mac Catalyst in the iPad idiom', () => {
    const expected = {
      SUPPORTS_MACCATALYST: 'YES',
      TARGETED_DEVICE_FAMILY: '1,2',
    };

    expect(targetSettings).toMatchObject([expected, expected]);
  });

  test('has the version of package.json', () => {
    expect(targetSettings.map(settings => settings.MARKETING_VERSION)).toEqual([
      version,
      version,
    ]);
  });
});

describe('Info.plist', () => {
  test('registers each font of the theme', () => {
    const fileNames = Object.values(fonts).map(font => `${font}.ttf`);

    expect([...info.UIAppFonts].sort()).toEqual(fileNames.sort());
  });

  test('declares the 13 languages', () => {
    expect([...info.CFBundleLocalizations].sort()).toEqual(LANGUAGES);
  });

  test.each(LANGUAGES)('has each purpose string in %s', language => {
    const purposeKeys = Object.keys(info).filter(key =>
      key.endsWith('UsageDescription'),
    );
    const stringsPath = `Keyfolio/${language}.lproj/InfoPlist.strings`;

    const translatedKeys = readText(stringsPath)
      .trim()
      .split('\n')
      .map(line => /^"(\w+)" = "[^"]+";$/.exec(line)?.[1]);

    expect(translatedKeys.sort()).toEqual(purposeKeys.sort());
    expect(projectText).toContain(stringsPath);
  });

  test('adopts the scene life cycle', () => {
    expect(
      info.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication,
    ).toMatchObject([
      { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
    ]);
  });
});

describe('iCloud', () => {
  const defaultEntitlements = readPlist('Keyfolio.entitlements');

  test('has no container by default', () => {
    expect(info.KeyfolioCloudContainer).toBe('$(KEYFOLIO_CLOUD_CONTAINER)');
    expect(readText('Keyfolio.xcconfig')).toMatch(
      /^KEYFOLIO_CLOUD_CONTAINER =$/m,
    );
  });

  test('is absent from the default entitlements, which a free account can sign', () => {
    expect(Object.keys(defaultEntitlements).sort()).toEqual([
      'com.apple.security.app-sandbox',
      'com.apple.security.files.user-selected.read-write',
      'com.apple.security.network.client',
      'keychain-access-groups',
    ]);
  });

  test('is the only addition in the cloud entitlements', () => {
    expect(readPlist('KeyfolioCloud.entitlements')).toEqual({
      ...defaultEntitlements,
      'com.apple.developer.icloud-container-identifiers': [
        info.KeyfolioCloudContainer,
      ],
      'com.apple.developer.icloud-services': ['CloudKit'],
    });
  });
});

describe('asset catalog', () => {
  const CATALOG_PATH = 'Keyfolio/Images.xcassets';

  test.each(['AppIcon.appiconset', 'LaunchIcon.imageset'])(
    'holds each image of %s',
    setName => {
      const { images } = JSON.parse(
        readText(`${CATALOG_PATH}/${setName}/Contents.json`),
      );

      const paths = images.map(
        (image: { filename: string }) =>
          `${CATALOG_PATH}/${setName}/${image.filename}`,
      );

      expect(findMissingPaths(paths)).toEqual([]);
    },
  );

  test('has an iOS icon without an alpha channel', () => {
    const COLOR_TYPE_OFFSET = 25;
    const TRUECOLOR = 2;

    const png = readFileSync(
      path.join(IOS_DIRECTORY, CATALOG_PATH, 'AppIcon.appiconset/ios-1024.png'),
    );

    expect(png[COLOR_TYPE_OFFSET]).toBe(TRUECOLOR);
  });
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test('the app delegate starts the component that index.js registers', () => {
  expect(readText('Keyfolio/AppDelegate.swift')).toContain(
    `reactNativeFactoryModuleName: String { "${appName}" }`,
  );
});
