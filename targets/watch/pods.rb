# @bacons/apple-targets evaluates this file in ios/Podfile, inside the watch app's target.
platform :watchos, '11.0'

pod 'QuickJS', podspec: '../targets/watch/QuickJS.podspec', inhibit_warnings: true
