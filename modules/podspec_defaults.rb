module Keyfolio
  # Sets the attributes that the local Expo modules' podspecs share. CocoaPods
  # requires the descriptive ones even for a pod that is never published.
  def self.apply_podspec_defaults(spec)
    spec.version = '1.0.0'
    spec.author = 'Keyfolio'
    spec.homepage = 'https://docs.expo.dev/modules/'
    spec.source = { git: '' }
    spec.platforms = { ios: '16.4' }
    spec.swift_version = '5.9'
    spec.static_framework = true
    spec.source_files = '**/*.swift'
    spec.pod_target_xcconfig = { 'DEFINES_MODULE' => 'YES' }
    spec.dependency 'ExpoModulesCore'
  end
end
