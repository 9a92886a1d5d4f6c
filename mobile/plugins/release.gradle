// Applied at the end of android/app/build.gradle. See docs/phone-builds.md.

def keySettings = ["OAG_KEYSTORE_FILE", "OAG_KEYSTORE_PASSWORD", "OAG_KEY_ALIAS"]
def missingSettings = keySettings.findAll { !project.findProperty(it) }

def releaseKey = android.signingConfigs.create("release")
if (missingSettings.isEmpty()) {
    releaseKey.storeFile = project.file(project.property("OAG_KEYSTORE_FILE"))
    releaseKey.storePassword = project.property("OAG_KEYSTORE_PASSWORD")
    releaseKey.keyAlias = project.property("OAG_KEY_ALIAS")
    releaseKey.keyPassword = project.findProperty("OAG_KEY_PASSWORD") ?: releaseKey.storePassword
}
// Left alone, a release is signed with the debug key, which every React Native project shares.
android.buildTypes.getByName("release").signingConfig = releaseKey

tasks.configureEach { task ->
    if (task.name == "preReleaseBuild" && !missingSettings.isEmpty()) {
        task.doFirst {
            throw new GradleException(
                "A release needs your own signing key. Set ${missingSettings.join(', ')} " +
                "in ~/.gradle/gradle.properties; see docs/phone-builds.md.")
        }
    }
    // Gradle watches neither the server's address nor rules/, so it would reuse an old bundle.
    if (task.name == "createBundleReleaseJsAndAssets") {
        task.outputs.upToDateWhen { false }
    }
}
